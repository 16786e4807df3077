import type { WriteDefinition } from '@/sync';

export const outingWrites: WriteDefinition[] = [];
