import { ComposerScreen } from '@/features/feed/screens/ComposerScreen';
import { PostScreen } from '@/features/feed/screens/PostScreen';
import { BlockedUsersScreen } from '@/features/moderation/screens/BlockedUsersScreen';
import { ReportQueueScreen } from '@/features/moderation/screens/ReportQueueScreen';

import { Stack } from '../stack';

export const feedPaths = {
  Post: 'posts/:postId',
  Composer: 'composer',
  BlockList: 'settings/blocked',
  ReportQueue: 'moderation/reports',
};

export const feedRoutes = (
  <>
    <Stack.Screen name="Post" getComponent={() => PostScreen} />
    <Stack.Screen name="Composer" getComponent={() => ComposerScreen} />
    <Stack.Screen name="BlockList" getComponent={() => BlockedUsersScreen} />
    <Stack.Screen name="ReportQueue" getComponent={() => ReportQueueScreen} />
  </>
);
