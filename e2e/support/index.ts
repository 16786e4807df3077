export { expect } from '@playwright/test';

export type { Device } from './device';
export { isolatedTest, test } from './fixtures';
export { getData, type TestUser } from './users';
