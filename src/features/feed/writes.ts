import type { WriteDefinition } from '@/sync';

export const feedWrites: WriteDefinition[] = [];
