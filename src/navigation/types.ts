import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParams } from './routes/account';
import type { AssistantParams } from './routes/assistant';
import type { ChatParams } from './routes/chat';
import type { ChecklistParams } from './routes/checklist';
import type { FeedParams } from './routes/feed';
import type { GearParams } from './routes/gear';
import type { GuideParams } from './routes/guides';
import type { ModerationParams } from './routes/moderation';
import type { NotificationParams } from './routes/notifications';
import type { OutingParams } from './routes/outings';
import type { SettingsParams } from './routes/settings';
import type { SpreadsheetParams } from './routes/spreadsheets';
import type { SummitParams } from './routes/summits';

export type TabParams = Record<'Map' | 'Outings' | 'Gear' | 'Feed' | 'Messages', undefined>;

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountParams &
  AssistantParams &
  ChatParams &
  ChecklistParams &
  FeedParams &
  GearParams &
  GuideParams &
  ModerationParams &
  NotificationParams &
  OutingParams &
  SettingsParams &
  SpreadsheetParams &
  SummitParams;

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  // React Navigation types useNavigation through this global declaration.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
