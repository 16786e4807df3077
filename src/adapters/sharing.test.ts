import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

test('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('Rope, helmet');

  expect(share).toHaveBeenCalledWith({ message: 'Rope, helmet' });
});

test('shares a file with the given content', async () => {
  await sharing.shareTextFile({ name: 'gear.csv', mimeType: 'text/csv', content: 'name,weight' });

  expect(await getSharedFile().text()).toBe('name,weight');
});

test('replaces path separators in a file name', async () => {
  await sharing.shareTextFile({ name: 'North/South.csv', mimeType: 'text/csv', content: '' });

  expect(getSharedFile().name).toBe('North-South.csv');
});
