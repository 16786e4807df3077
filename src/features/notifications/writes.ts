import type { WriteDefinition } from '@/sync';

export const notificationWrites: WriteDefinition[] = [];
