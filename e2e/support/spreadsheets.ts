import type { FileChooser, Page } from '@playwright/test';

export const SAMPLE_DIRECTORY = 'src/features/spreadsheets/reader/fixtures';

/** Picks a file on the import screen. */
export async function chooseSpreadsheet(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose a|Change) file$/ }).click();
  await (await fileChooser).setFiles(file);
}
