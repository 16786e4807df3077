import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { MessagesTabScreen } from '@/features/chat/screens/MessagesTabScreen';
import { FeedTabScreen } from '@/features/feed/screens/FeedTabScreen';
import { useRecoveredPhoto } from '@/features/feed/useRecoveredPhoto';
import { GearTabScreen } from '@/features/gear/screens/GearTabScreen';
import { MapTabScreen } from '@/features/map/screens/MapTabScreen';
import { OutingsTabScreen } from '@/features/outings/screens/OutingsTabScreen';

import { TabBar } from './TabBar';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs(): ReactElement {
  useRecoveredPhoto();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Map" getComponent={() => MapTabScreen} />
      <Tabs.Screen name="Outings" getComponent={() => OutingsTabScreen} />
      <Tabs.Screen name="Gear" getComponent={() => GearTabScreen} />
      <Tabs.Screen name="Feed" getComponent={() => FeedTabScreen} />
      <Tabs.Screen name="Messages" getComponent={() => MessagesTabScreen} />
    </Tabs.Navigator>
  );
}
