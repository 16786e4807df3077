import type { Page } from '@playwright/test';

import type { TestUser } from './users';

export async function askInApp(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Ask a question' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

export async function askThroughApi(user: TestUser, questionCount: number): Promise<void> {
  const body = { text: 'How do I wash a rope?' };
  await Promise.all(
    Array.from({ length: questionCount }, () =>
      user.api.POST('/assistant', { body, parseAs: 'text' }),
    ),
  );
}
