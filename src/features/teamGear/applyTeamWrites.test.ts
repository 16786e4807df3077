import { buildPartnerGear } from '@/testing/checklistFixtures';
import { createGearItem } from '@/testing/gearFixtures';
import { buildOuting, TEST_PARTNER } from '@/testing/outingFixtures';

import { applyTeamWrites } from './applyTeamWrites';
import { putGuestEntryWrite, updateGuestEntryWrite } from './writes';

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

function createUpdate(changes) {
  const payload = { outingId: 'eiger', gearItemId: guestEntry.gearItemId, changes };
  return { type: updateGuestEntryWrite.type, payload };
}

test('an unsent update keeps the other fields', () => {
  const { entries } = applyTeamWrites(team, outing, [write, createUpdate({ weightG: 2500 })]);

  expect(entries.at(-1)).toEqual({ ...guestEntry, item: { ...guestEntry.item, weightG: 2500 } });
});

test('an entry that is not handed over follows its guest', () => {
  const guests = [guest, { id: 'kim', name: 'Kim' }];

  const { entries } = applyTeamWrites(team, { ...outing, guests }, [
    write,
    createUpdate({ guestId: 'kim' }),
  ]);

  expect(entries.at(-1)).toMatchObject({ ownerId: 'kim', carrierId: 'kim' });
});
