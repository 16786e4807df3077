import type { WriteDefinition } from '@/sync';

export const chatWrites: WriteDefinition[] = [];
