export { expect } from '@playwright/test';

export type { Device } from './device';
export { directPaymentTest, isolatedTest, test } from './fixtures';
export { getData, type TestUser } from './users';
