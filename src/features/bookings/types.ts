import type { Schemas } from '@/api/types';

export type Booking = Schemas['Booking'];

export type PaymentMode = Schemas['PaymentMode'];
