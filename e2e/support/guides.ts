import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Schemas } from '@/api/types';
import { formatWeekdayDate } from '@/lib/calendarDate';

import { getData, type TestUser } from './users';

export const GUIDE_EMAIL = 'marc@example.com';
export const MODERATOR_EMAIL = 'moderator@example.com';
export const CERTIFICATE_PATH = 'server/dev/photos/certificate.jpg';

export function getDateInDays(dayCount: number): string {
  return new Date(Date.now() + dayCount * 86_400_000).toISOString().slice(0, 10);
}

export async function findSummitId(user: TestUser, name: string): Promise<string> {
  const { items } = await getData(user.api.GET('/summits', { params: { query: { q: name } } }));
  return items[0]?.id ?? '';
}

/** Sends a request for Weissmies. Tests that share a server must differ in `dayCount`. */
export async function requestBooking(
  client: TestUser,
  guide: TestUser,
  { dayCount, cardToken = 'approve' }: { dayCount: number; cardToken?: string },
): Promise<Schemas['Booking']> {
  const id = randomUUID();
  const summitId = await findSummitId(client, 'Weissmies');
  const body = {
    id,
    guideId: guide.user.id,
    summitId,
    date: getDateInDays(dayCount),
    partySize: 2,
  };
  await getData(client.api.POST('/bookings', { body }));
  return getData(
    client.api.POST('/bookings/{id}/authorize', { params: { path: { id } }, body: { cardToken } }),
  );
}

export async function acceptBooking(guide: TestUser, id: string): Promise<void> {
  await getData(guide.api.POST('/bookings/{id}/accept', { params: { path: { id } } }));
}

/** Verifies the current application of `applicant`. */
export async function verifyGuide(moderator: TestUser, applicant: TestUser): Promise<void> {
  const params = { path: { id: applicant.user.id } };
  const { submittedAt } = await getData(moderator.api.GET('/guide-applications/{id}', { params }));
  await getData(
    moderator.api.POST('/guide-applications/{id}/review', {
      params,
      body: { decision: 'verify', submittedAt },
    }),
  );
}

/** Pages the calendar forward to `date`, and returns that day, whose name ends in `state`. */
export async function showCalendarDay(page: Page, date: string, state = 'free'): Promise<Locator> {
  const nextButton = page.getByRole('button', { name: 'Next month' });
  const month = page.getByRole('heading', { name: format(parseISO(date), 'MMMM yyyy') });
  await nextButton.waitFor();
  while (!(await month.isVisible())) await nextButton.click();
  return page.getByLabel(`${formatWeekdayDate(date)}, ${state}`, { exact: true });
}

export async function pressCalendarDay(page: Page, date: string): Promise<void> {
  await (await showCalendarDay(page, date)).click();
}

/** Answers the card entry sheet with the test card titled `title`. */
export async function chooseCard(page: Page, title: string): Promise<void> {
  const card = page.getByRole('button', { name: title });
  await card.click();
  await card.waitFor({ state: 'hidden' });
}

export async function fillApplication(page: Page): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Certificate/ }).click();
  await (await fileChooser).setFiles(CERTIFICATE_PATH);
  await page.getByRole('textbox', { name: 'About you' }).fill('Ridges and icefalls since 2015.');
  await page.getByRole('textbox', { name: 'Day rate' }).fill('649,50');
  await page.getByRole('button', { name: /^Based in/ }).click();
  await page.getByRole('searchbox').fill('Zermatt');
  await page
    .getByRole('button', { name: /^Zermatt/ })
    .first()
    .click();
  await page.getByRole('checkbox', { name: 'Ice' }).click();
  await page.getByRole('checkbox', { name: 'German' }).click();
}
