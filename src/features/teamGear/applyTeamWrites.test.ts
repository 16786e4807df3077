import { buildPartnerGear } from '@/testing/checklistFixtures';
import { createGearItem } from '@/testing/gearFixtures';
import { buildOuting, TEST_PARTNER } from '@/testing/outingFixtures';

import { applyTeamWrites } from './applyTeamWrites';
import { putGuestEntryWrite } from './writes';

const guest = { id: 'sam', name: 'Sam' };
const outing = buildOuting({ id: 'eiger', guests: [guest] });
const team = buildPartnerGear(createGearItem(), { carrierId: guest.id });
const [guestEntry] = buildPartnerGear(createGearItem({ weightG: 3000 }), {
  ownerId: guest.id,
  carrierId: guest.id,
}).entries;
const write = { type: putGuestEntryWrite.type, payload: { outingId: 'eiger', entry: guestEntry } };

test('an unsent guest is a member with the weight of their unsent gear', () => {
  const { members } = applyTeamWrites(team, outing, [write]);

  expect(members[1]).toMatchObject({ isGuest: true, totalWeightG: 3000 });
});

test('a removed guest brings nothing and carries nothing', () => {
  const { entries } = applyTeamWrites(team, { ...outing, guests: [] }, [write]);

  expect(entries).toMatchObject([{ ownerId: TEST_PARTNER.id, carrierId: TEST_PARTNER.id }]);
});

test('a write of another outing changes nothing', () => {
  const { entries } = applyTeamWrites(team, { ...outing, id: 'dom' }, [write]);

  expect(entries).toEqual(team.entries);
});
