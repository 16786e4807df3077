import type { Schemas } from '@/api/types';

export type SafetyPlan = Schemas['SafetyPlan'];
export type SafetyOverview = Schemas['SafetyOverview'];

/** One outing's alarm. `plan` is only ever the server's answer: an unsent write never changes it. */
export interface Alarm {
  isLoaded: boolean;
  plan: SafetyPlan | undefined;
  hasPartnerAlarm: boolean;
  hasUnsentCheckIn: boolean;
  /** The `alarmAt` of the latest extension that the server has not confirmed. */
  unsentAlarmAt: string | undefined;
}

/** What a notification's button opens. */
export type AlarmAction = 'checkIn' | 'extend';
