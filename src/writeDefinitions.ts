import { accountWrites } from '@/features/account/writes';
import { bookingWrites } from '@/features/bookings/writes';
import { chatWrites } from '@/features/chat/writes';
import { checklistWrites } from '@/features/checklist/writes';
import { feedWrites } from '@/features/feed/writes';
import { gearWrites } from '@/features/gear/writes';
import { alarmWrites } from '@/features/homeContact/writes';
import { guideWrites } from '@/features/guides/writes';
import { kitWrites } from '@/features/kits/writes';
import { notificationWrites } from '@/features/notifications/writes';
import { outingWrites } from '@/features/outings/writes';
import { profileWrites } from '@/features/profile/writes';
import { safetyWrites } from '@/features/moderation/writes';
import { summitWrites } from '@/features/summits/writes';
import { teamGearWrites } from '@/features/teamGear/writes';
import type { WriteDefinition } from '@/sync';

/** Every kind of queued write. The queue needs them at start, before any screen has mounted. */
export const writeDefinitions: readonly WriteDefinition[] = [
  ...accountWrites,
  ...alarmWrites,
  ...bookingWrites,
  ...chatWrites,
  ...checklistWrites,
  ...feedWrites,
  ...gearWrites,
  ...guideWrites,
  ...kitWrites,
  ...notificationWrites,
  ...outingWrites,
  ...profileWrites,
  ...safetyWrites,
  ...summitWrites,
  ...teamGearWrites,
];
