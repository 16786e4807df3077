import { expect } from '@playwright/test';

async function findCode(baseUrl: string, email: string, subject: RegExp): Promise<string> {
  const response = await fetch(`${baseUrl}/dev/mail?to=${encodeURIComponent(email)}`);
  const { items } = (await response.json()) as { items: { subject: string; body: string }[] };
  return items.findLast((item) => subject.test(item.subject))?.body.match(/\d{8}/)?.[0] ?? '';
}

/** Returns the code in the newest mail to `email` whose subject matches `subject`. */
export async function waitForCode(
  baseUrl: string,
  email: string,
  subject: RegExp,
): Promise<string> {
  await expect.poll(() => findCode(baseUrl, email, subject)).not.toBe('');
  return findCode(baseUrl, email, subject);
}
