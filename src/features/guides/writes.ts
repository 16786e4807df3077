import type { WriteDefinition } from '@/sync';

export const guideWrites: WriteDefinition[] = [];
