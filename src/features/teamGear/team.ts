import type { Schemas } from '@/api/types';

export type TeamGear = Schemas['TeamGear'];
export type TeamEntry = Schemas['TeamEntry'];
export type TeamMember = Schemas['TeamMember'];
/** A participant or a guest. */
export type Carrier = TeamMember['user'];

/** What a member carries on the climb: `totalWeightG + receivedG - handedOverG`. */
export interface Load {
  receivedG: number;
  handedOverG: number;
  loadG: number;
}

/** Returns the part of `teamGear` that belongs to users other than `userId`. */
export function selectPartnerGear(teamGear: TeamGear, userId: string): TeamGear {
  return {
    members: teamGear.members.filter((member) => member.user.id !== userId),
    entries: teamGear.entries.filter((entry) => entry.ownerId !== userId),
  };
}

/** Returns the load of `userId`, whose checklist weighs `totalWeightG`. */
export function computeLoad(
  userId: string,
  totalWeightG: number,
  teamEntries: readonly TeamEntry[],
): Load {
  let receivedG = 0;
  let handedOverG = 0;
  for (const { ownerId, carrierId, item, quantity } of teamEntries) {
    if (ownerId === carrierId) continue;
    if (carrierId === userId) receivedG += item.weightG * quantity;
    if (ownerId === userId) handedOverG += item.weightG * quantity;
  }
  return { receivedG, handedOverG, loadG: totalWeightG + receivedG - handedOverG };
}
