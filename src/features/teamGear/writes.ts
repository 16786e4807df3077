import type { WriteDefinition } from '@/sync';

export const teamGearWrites: WriteDefinition[] = [];
