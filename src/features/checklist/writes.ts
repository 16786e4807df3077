import type { WriteDefinition } from '@/sync';

export const checklistWrites: WriteDefinition[] = [];
