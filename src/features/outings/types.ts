import type { Schemas } from '@/api/types';

export type Outing = Schemas['Outing'] & {
  /** Set while a write is unsent. `create` means that the server does not have the outing yet. */
  pendingWrite?: 'create' | 'update';
};

export type Guest = Schemas['Guest'];
export type RequiredGear = Schemas['RequiredGear'];
export type PublicUser = Schemas['PublicUser'];
export type Summit = Schemas['Summit'];

/** Every field that the organizer edits. */
export type OutingFields = Required<Schemas['OutingPatch']>;
