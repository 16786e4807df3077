import type { WriteDefinition } from '@/sync';

export const kitWrites: WriteDefinition[] = [];
