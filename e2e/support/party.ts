import { randomUUID } from 'node:crypto';

import { addPartner, planOuting } from './outings';
import { getData, type TestUser } from './users';

export async function addGuest(organizer: TestUser, id: string, name: string): Promise<void> {
  await getData(
    organizer.api.PUT('/outings/{id}/guests/{guestId}', {
      params: { path: { id, guestId: randomUUID() } },
      body: { name },
    }),
  );
}

/** Gives `organizer` an outing with `partners` that starts in a few seconds, and waits for that. */
export async function addPastPartners(organizer: TestUser, partners: TestUser[]): Promise<void> {
  const startTime = Date.now() + 4000;
  const outing = await planOuting(organizer, { startAt: new Date(startTime).toISOString() });
  for (const partner of partners) await addPartner(organizer, partner, outing.id);
  await new Promise((resolve) => setTimeout(resolve, startTime - Date.now()));
}

export async function removeParticipant(
  organizer: TestUser,
  partner: TestUser,
  id: string,
): Promise<void> {
  await getData(
    organizer.api.PATCH('/outings/{id}/participations/{userId}', {
      params: { path: { id, userId: partner.user.id } },
      body: { status: 'declined' },
    }),
  );
}
