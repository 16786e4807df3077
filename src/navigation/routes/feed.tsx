import { ComposerScreen } from '@/features/feed/screens/ComposerScreen';
import { PostScreen } from '@/features/feed/screens/PostScreen';
import { BlockedUsersScreen } from '@/features/safety/screens/BlockedUsersScreen';
import { ReportQueueScreen } from '@/features/safety/screens/ReportQueueScreen';

import { Stack } from '../stack';

export type FeedParams = {
  Post: { postId: string };
  /** `writeId` names a refused draft to correct. */
  Composer: { outingId?: string; summitId?: string; writeId?: string } | undefined;
  BlockList: undefined;
  ReportQueue: undefined;
};

export const feedPaths = {
  Post: 'posts/:postId',
  Composer: 'composer',
  BlockList: 'settings/blocked',
  ReportQueue: 'moderation/reports',
};

export const feedRoutes = (
  <>
    <Stack.Screen name="Post" component={PostScreen} />
    <Stack.Screen name="Composer" component={ComposerScreen} />
    <Stack.Screen name="BlockList" component={BlockedUsersScreen} />
    <Stack.Screen name="ReportQueue" component={ReportQueueScreen} />
  </>
);
