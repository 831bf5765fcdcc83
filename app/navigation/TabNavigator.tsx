import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { HomeScreen } from '@/app/home/HomeScreen';
import { ConversationListScreen } from '@/app/messages/ConversationListScreen';
import { RequestsScreen } from '@/app/requests/RequestsScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { useUnreadMessageCount } from '@/hooks/conversations/useUnreadMessageCount';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const unreadCount = useUnreadMessageCount();

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen
        name="Messages"
        component={ConversationListScreen}
        options={{ tabBarBadge: unreadCount }}
      />
      <Tab.Screen name="Requests" component={RequestsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
