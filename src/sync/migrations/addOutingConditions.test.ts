import { upcomingOutingsQuery } from '@/features/outings/api';
import { openFormatV1Device } from '@/testing/formatV1Device';

import { addOutingConditions } from './addOutingConditions';

const UNSET_FIELDS = { routeName: '', difficulty: null, hasSnow: null, overnight: null };

let device;

beforeEach(async () => {
  device = await openFormatV1Device();
});
afterEach(() => device.stop());

const findPayload = (type) => device.writes.find((write) => write.type === type).payload;

test('a cached outing has unset conditions', () => {
  const [outing] = device.store.queryClient.getQueryData(upcomingOutingsQuery.queryKey);

  expect(outing).toMatchObject(UNSET_FIELDS);
});

test('an unsent outing has unset conditions', () => {
  expect(findPayload('outing.create').fields).toMatchObject(UNSET_FIELDS);
});

test('the outing of an unsent join request has unset conditions', () => {
  expect(findPayload('outing.join')).toMatchObject(UNSET_FIELDS);
});

test('an unsent edit of every field gains none', () => {
  const changes = { summitId: 'a', startAt: 'b', activityType: 'rock', maxParticipants: 2 };
  const write = { type: 'outing.update', payload: { changes } };

  expect(addOutingConditions.migrateWrite(write)).toEqual(write);
});
