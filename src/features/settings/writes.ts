import type { WriteDefinition } from '@/sync';

export const settingsWrites: WriteDefinition[] = [];
