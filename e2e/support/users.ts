import { randomUUID } from 'node:crypto';
import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '@/api/schema';

import accounts from '../../dev/accounts.json';

type Schemas = components['schemas'];

export type SignUpFields = Partial<Schemas['SignUpRequest']>;

/** A signed-in account, with an API client that carries its token. */
export type TestUser = Schemas['Session'] & { password: string; api: Client<paths> };

/** Returns the body of a successful API call, and throws for any other status. */
export async function getData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(`${response.url} answered ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as Data;
}

function createTestUser(baseUrl: string, session: Schemas['Session'], password: string): TestUser {
  const headers = { Authorization: `Bearer ${session.token}` };
  return { ...session, password, api: createClient<paths>({ baseUrl, headers }) };
}

/** Creates an account whose address is verified. */
export async function signUpUser(baseUrl: string, fields: SignUpFields = {}): Promise<TestUser> {
  const testUser = await signUpUnverifiedUser(baseUrl, fields);
  await fetch(`${baseUrl}/dev/verify-email`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email: testUser.user.email }),
  });
  return { ...testUser, user: await getData(testUser.api.GET('/me')) };
}

export async function signUpUnverifiedUser(
  baseUrl: string,
  fields: SignUpFields = {},
): Promise<TestUser> {
  const body: Schemas['SignUpRequest'] = {
    email: `climber-${randomUUID().slice(0, 8)}@example.com`,
    password: 'correct horse battery',
    displayName: 'Robin Keller',
    level: 'intermediate',
    ...fields,
  };
  const session = await getData(createClient<paths>({ baseUrl }).POST('/auth/signup', { body }));
  return createTestUser(baseUrl, session, body.password);
}

export async function signInSeededUser(baseUrl: string, email: string): Promise<TestUser> {
  const password = accounts.find((account) => account.email === email)?.password;
  if (password === undefined) {
    throw new Error(`dev/accounts.json has no account with the email ${email}`);
  }
  const body = { email, password };
  const session = await getData(createClient<paths>({ baseUrl }).POST('/auth/login', { body }));
  return createTestUser(baseUrl, session, password);
}
