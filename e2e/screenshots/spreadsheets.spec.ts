import { test } from '../support';
import { chooseSpreadsheet, SAMPLE_DIRECTORY } from '../support/spreadsheets';

test('spreadsheet import', async ({ device, page, capture, signInSeeded }) => {
  await device.open('/gear/import', await signInSeeded());
  await page.getByText('Bring your list').waitFor();
  await capture('import-start');

  for (const [fileName, expectedText, screenshotName] of [
    ['lighterpack-export.csv', 'Carabiner', 'import-preview'],
    ['invalid-rows.csv', 'Refused rows', 'import-refused-rows'],
    ['no-unit.csv', 'Which unit?', 'import-question'],
    ['not-utf8.csv', 'Can’t read this file', 'import-error'],
  ]) {
    await chooseSpreadsheet(page, `${SAMPLE_DIRECTORY}/${fileName}`);
    await page.getByText(expectedText).first().waitFor();
    await capture(screenshotName);
  }
});
