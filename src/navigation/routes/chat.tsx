import { ThreadScreen } from '@/features/chat/screens/ThreadScreen';

import { Stack } from '../stack';

export const chatPaths = { Thread: 'messages/:threadId' };

export const chatRoutes = <Stack.Screen name="Thread" getComponent={() => ThreadScreen} />;
