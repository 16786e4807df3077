import { buildOuting } from '@/testing/outingFixtures';

import { extractInvitationCode, formatInvitation } from './invitation';

test('a pasted invitation yields its code', () => {
  expect(
    extractInvitationCode(
      formatInvitation(buildOuting(), 'ABCDE23456', 'https://firnline.example'),
    ),
  ).toBe('ABCDE23456');
});
