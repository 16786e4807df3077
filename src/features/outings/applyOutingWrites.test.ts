import { buildOuting, TEST_CLIMBER, TEST_PARTNER } from '@/testing/outingFixtures';

import { applyOutingWrites } from './applyOutingWrites';
import { putGuestWrite, removeGuestWrite } from './partyWrites';
import {
  createOutingWrite,
  joinOutingWrite,
  setParticipationWrite,
  updateOutingWrite,
} from './writes';

const outing = buildOuting({ joinRequests: [TEST_PARTNER] });
const { id, summit } = outing;
const acceptance = [setParticipationWrite, { id, summit, user: TEST_PARTNER, status: 'accepted' }];

function applyWrites(outings, ...entries) {
  const writes = entries.map(([{ type }, payload]) => ({ type, payload }));
  return applyOutingWrites(outings, writes, TEST_CLIMBER);
}

test('an edit applies to an outing whose create is still unsent', () => {
  const [result] = applyWrites(
    [],
    [createOutingWrite, { id, summit, fields: { notes: '' } }],
    [updateOutingWrite, { id, summit, changes: { notes: 'Bring poles' } }],
  );

  expect(result).toMatchObject({ notes: 'Bring poles', pendingWrite: 'create' });
});

test("an edit of the notes keeps another device's change of summit", () => {
  const movedOuting = { ...outing, summit: { ...summit, name: 'Dom' } };

  const [result] = applyWrites(
    [movedOuting],
    [updateOutingWrite, { id, summit, changes: { notes: 'Bring poles' } }],
  );

  expect(result.summit.name).toBe('Dom');
});

test('accepting turns a request into a participant', () => {
  const [result] = applyWrites([outing], acceptance);

  expect(result).toMatchObject({
    participants: [TEST_CLIMBER, TEST_PARTNER],
    participantCount: 2,
    joinRequests: [],
  });
});

test('an acceptance that the cache already holds counts once', () => {
  const [result] = applyWrites([outing], acceptance, acceptance);

  expect(result.participantCount).toBe(2);
});

test('a join request lists an outing that is not cached', () => {
  const [result] = applyWrites([], [joinOutingWrite, { ...outing, participationStatus: 'left' }]);

  expect(result.participationStatus).toBe('requested');
});

test('a second acceptance for the last seat leaves its request open', () => {
  const secondUser = { ...TEST_PARTNER, id: 'second' };
  const nearlyFull = { ...outing, maxParticipants: 2, joinRequests: [TEST_PARTNER, secondUser] };

  const [result] = applyWrites([nearlyFull], acceptance, [
    setParticipationWrite,
    { id, summit, user: secondUser, status: 'accepted' },
  ]);

  expect(result).toMatchObject({ participantCount: 2, joinRequests: [secondUser] });
});

test('a guest takes one seat, also when the server already has them', () => {
  const addition = [putGuestWrite, { id, guest: { id: 'sam', name: 'Sam' } }];

  const [result] = applyWrites([outing], addition, addition);

  expect(result).toMatchObject({ participantCount: 2, guestCount: 1 });
});

test('removing a guest frees their seat', () => {
  const guest = { id: 'sam', name: 'Sam' };
  const withGuest = { ...outing, participantCount: 2, guestCount: 1, guests: [guest] };

  const [result] = applyWrites([withGuest], [removeGuestWrite, { id, guest }]);

  expect(result).toMatchObject({ participantCount: 1, guests: [] });
});

test('an unsent join gives an invitee no seat yet', () => {
  const invitation = { ...outing, participationStatus: 'invited' };

  const [result] = applyWrites([invitation], [joinOutingWrite, invitation]);

  expect(result.participationStatus).toBe('invited');
});
