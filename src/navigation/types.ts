import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Photo } from '@/services';

export type TabParams = Record<'Map' | 'Outings' | 'Gear' | 'Feed' | 'Messages', undefined>;

/** What an outing passes along to the booking form. */
export type BookingPreset = {
  outingId?: string;
  summitId?: string;
  date?: string;
  lastDate?: string;
};

/** The point on the map from which guides are sorted. */
export type GuideOrigin = { lat: number; lng: number; name: string };

/** The parameters of every screen, grouped like the files in routes/. */
export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  SignIn: undefined;
  SignUp: undefined;
  PasswordReset: { email?: string } | undefined;
  NewPassword: { email: string };

  Assistant: { summitId?: string } | undefined;

  Thread: { threadId: string } | { userId: string } | { outingId: string };

  ChecklistPaste: { outingId: string };
  Checklist: { outingId: string; view?: 'mine' | 'team' };

  /** `summitId` selects the rescue number while the position is unknown. */
  EmergencyCard: { summitId?: string } | undefined;
  Situation: { situationId: string; summitId?: string };

  Post: { postId: string };
  /** `writeId` names a refused draft to correct. */
  Composer: { outingId?: string; summitId?: string; writeId?: string; photo?: Photo } | undefined;
  BlockList: undefined;
  ReportQueue: undefined;

  StarterList: undefined;
  GearItem: { itemId: string };
  GearInspection: { itemId?: string } | undefined;
  GearRevision: { writeId: string };
  KitEditor: { kitId?: string; writeId?: string } | undefined;

  Guides: (BookingPreset & { origin?: GuideOrigin }) | undefined;
  Guide: { guideId: string } & BookingPreset;
  BookingForm: { guideId: string } & BookingPreset;
  Booking: { bookingId: string };
  Bookings: undefined;
  GuideApplication: undefined;
  GuideDashboard: undefined;
  GuideProfileEditor: undefined;

  Moderation: undefined;
  GuideReview: { userId: string };

  Activity: undefined;
  NotificationSettings: undefined;

  Outing: { outingId: string };
  OutingResult: { outingId: string };
  Debrief: { outingId: string };
  /** `writeId` names a refused write to correct, and `bookingId` the booking to plan for. */
  OutingEditor:
    { outingId?: string; summitId?: string; writeId?: string; bookingId?: string } | undefined;
  HomeContact: { outingId: string; action?: 'checkIn' | 'extend' };
  HomeContactEditor: { outingId: string };
  Invitation: { code?: string } | undefined;

  Profile: undefined;
  EditProfile: undefined;
  Climber: { userId: string };
  Settings: undefined;
  ChangeEmail: undefined;
  VerifyEmail: undefined;
  ChangePassword: undefined;
  UnsentChanges: undefined;
  About: undefined;
  DeleteAccount: undefined;

  GearImport: undefined;
  GearPaste: undefined;

  Summit: { summitId: string };
  HomeArea: undefined;
  PersonalSummits: undefined;
  SummitProposals: undefined;
  SummitProposal: { summitId: string };
  SummitCatalog: undefined;
  SummitEditor: { summitId?: string } | undefined;
};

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
