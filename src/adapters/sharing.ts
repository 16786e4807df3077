import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/services';

const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%]/g;

/**
 * Calls `writeFile` with a new cache file named `name`, then opens the share sheet for it. The
 * file stays until the next call, because Android's receiving app reads it after the sheet closes.
 */
export async function shareTemporaryFile(
  name: string,
  mimeType: string,
  writeFile: (file: File) => Promise<void> | void,
): Promise<void> {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  const file = new File(directory, name.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
  await writeFile(file);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareTextFile: ({ name, mimeType, content }) =>
    shareTemporaryFile(name, mimeType, (file) => {
      file.write(content);
    }),
};
