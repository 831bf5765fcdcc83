import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ApprovalsScreen } from '@/app/approvals/ApprovalsScreen';
import { ImageViewerScreen } from '@/app/attachments/ImageViewerScreen';
import { TeamCalendarScreen } from '@/app/home/TeamCalendarScreen';
import { AddMembersScreen } from '@/app/messages/AddMembersScreen';
import { BrowseChannelsScreen } from '@/app/messages/BrowseChannelsScreen';
import { ChannelMembersScreen } from '@/app/messages/ChannelMembersScreen';
import { ConversationDetailsScreen } from '@/app/messages/ConversationDetailsScreen';
import { ConversationScreen } from '@/app/messages/ConversationScreen';
import { MessageSearchScreen } from '@/app/messages/MessageSearchScreen';
import { NewChannelScreen } from '@/app/messages/NewChannelScreen';
import { NewDirectMessageScreen } from '@/app/messages/NewDirectMessageScreen';
import { ThreadScreen } from '@/app/messages/ThreadScreen';
import { EnrollmentStatusScreen } from '@/app/onboarding/EnrollmentStatusScreen';
import { EnrollScreen } from '@/app/onboarding/EnrollScreen';
import { ServerListScreen } from '@/app/onboarding/ServerListScreen';
import { BalanceScreen } from '@/app/requests/BalanceScreen';
import { NewRequestScreen } from '@/app/requests/NewRequestScreen';
import { RequestDetailScreen } from '@/app/requests/RequestDetailScreen';
import { DelegateScreen } from '@/app/settings/DelegateScreen';
import { useOptionalSession } from '@/context/SessionContext';

import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

// Not `presentation: 'modal'`: on iOS a modal screen would cover the sheets, dialogs and toasts.
const FLOW_START_OPTIONS = { animation: 'slide_from_bottom' } as const;

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack() {
  const hasSession = useOptionalSession() !== null;

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasSession && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="NewDirectMessage"
            component={NewDirectMessageScreen}
            options={FLOW_START_OPTIONS}
          />
          <Stack.Screen name="BrowseChannels" component={BrowseChannelsScreen} />
          <Stack.Screen name="NewChannel" component={NewChannelScreen} />
          <Stack.Screen name="ConversationDetails" component={ConversationDetailsScreen} />
          <Stack.Screen name="ChannelMembers" component={ChannelMembersScreen} />
          <Stack.Screen
            name="AddMembers"
            component={AddMembersScreen}
            options={FLOW_START_OPTIONS}
          />
          <Stack.Screen name="MessageSearch" component={MessageSearchScreen} />
          <Stack.Screen name="Conversation" component={ConversationScreen} />
          <Stack.Screen name="Thread" component={ThreadScreen} />
          <Stack.Screen
            name="ImageViewer"
            component={ImageViewerScreen}
            options={{ animation: 'fade' }}
          />
          <Stack.Screen
            name="NewRequest"
            component={NewRequestScreen}
            options={FLOW_START_OPTIONS}
          />
          <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
          <Stack.Screen name="Balance" component={BalanceScreen} />
          <Stack.Screen name="Approvals" component={ApprovalsScreen} />
          <Stack.Screen name="TeamCalendar" component={TeamCalendarScreen} />
          <Stack.Screen name="Delegate" component={DelegateScreen} />
        </Stack.Group>
      )}
      <Stack.Screen name="ServerList" component={ServerListScreen} />
      <Stack.Screen name="Enroll" component={EnrollScreen} options={FLOW_START_OPTIONS} />
      <Stack.Screen name="EnrollmentStatus" component={EnrollmentStatusScreen} />
    </Stack.Navigator>
  );
}
