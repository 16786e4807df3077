import type { Schemas } from '@/api/types';

export type Booking = Schemas['Booking'];
