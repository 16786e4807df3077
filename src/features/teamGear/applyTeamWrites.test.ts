import { buildPartnerGear } from '@/testing/checklistFixtures';
import { createGearItem } from '@/testing/gearFixtures';
import { TEST_PARTNER } from '@/testing/outingFixtures';

import { applyTeamWrites } from './applyTeamWrites';
import { putGuestEntryWrite } from './writes';

const guest = { id: 'sam', name: 'Sam' };
const team = buildPartnerGear(createGearItem(), { carrierId: guest.id });
const [guestEntry] = buildPartnerGear(createGearItem({ weightG: 3000 }), {
  ownerId: guest.id,
  carrierId: guest.id,
}).entries;
const write = { type: putGuestEntryWrite.type, payload: { outingId: 'eiger', entry: guestEntry } };

test('an unsent guest is a member with the weight of their unsent gear', () => {
  const { members } = applyTeamWrites(team, { id: 'eiger', guests: [guest] }, [write]);

  expect(members[1]).toMatchObject({ isGuest: true, totalWeightG: 3000 });
});

test('a removed guest brings nothing and carries nothing', () => {
  const { entries } = applyTeamWrites(team, { id: 'eiger' }, [write]);

  expect(entries).toMatchObject([{ ownerId: TEST_PARTNER.id, carrierId: TEST_PARTNER.id }]);
});

test('a write of another outing changes nothing', () => {
  const { entries } = applyTeamWrites(team, { id: 'dom', guests: [guest] }, [write]);

  expect(entries).toEqual(team.entries);
});
