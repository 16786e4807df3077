import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { getData, type TestUser } from './users';

const MS_PER_HOUR = 3_600_000;

interface Mail {
  subject: string;
  body: string;
}

export function getInstantInHours(hourCount: number): string {
  return new Date(Date.now() + hourCount * MS_PER_HOUR).toISOString();
}

/** Makes Sam the home contact, under an address of this test alone. */
export async function setHomeContact(
  user: TestUser,
  id: string,
  alarmAt: string,
): Promise<{ contactEmail: string; pageUrl: string }> {
  const contactEmail = `sam-${randomUUID().slice(0, 8)}@example.com`;
  const body = {
    contactName: 'Sam',
    contactEmail,
    alarmAt,
    contactPhone: '+41 79 555 01 23',
    climberPhone: '+41 78 555 04 56',
    car: 'Red Fiat Panda, BE 12345, at Grindelwald Terminal',
    note: 'Orange jacket. If the weather turns we wait at the hut.',
  };
  const { pageUrl } = await getData(
    user.api.PUT('/outings/{id}/safety-plan', { params: { path: { id } }, body }),
  );
  return { contactEmail, pageUrl };
}

/** Resolves with the first mail to `address` whose subject matches. */
export async function waitForMail(
  serverUrl: string,
  address: string,
  subject: RegExp,
): Promise<Mail> {
  let mail: Mail | undefined;
  await expect(async () => {
    const response = await fetch(`${serverUrl}/dev/mail?to=${encodeURIComponent(address)}`);
    mail = ((await response.json()) as { items: Mail[] }).items.find((item) =>
      subject.test(item.subject),
    );
    expect(mail).toBeDefined();
  }).toPass();
  return mail as Mail;
}

/** Opens the first link of `text` in `page`. */
export async function openLink(page: Page, text: string): Promise<void> {
  await page.goto(/http\S+/.exec(text)?.[0] ?? '');
}
