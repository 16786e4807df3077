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
      <Tabs.Screen name="Map" component={MapTabScreen} />
      <Tabs.Screen name="Outings" component={OutingsTabScreen} />
      <Tabs.Screen name="Gear" component={GearTabScreen} />
      <Tabs.Screen name="Feed" component={FeedTabScreen} />
      <Tabs.Screen name="Messages" component={MessagesTabScreen} />
    </Tabs.Navigator>
  );
}
