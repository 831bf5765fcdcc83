import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Attachment } from '@/services/attachments/types';

export type TabParamList = {
  Home: undefined;
  Messages: undefined;
  Requests: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;

  ServerList: undefined;
  Enroll: undefined;
  EnrollmentStatus: { serverId: string };

  NewDirectMessage: undefined;
  BrowseChannels: undefined;
  NewChannel: undefined;
  ConversationDetails: { conversationId: string };
  ChannelMembers: { conversationId: string };
  AddMembers: { conversationId: string };
  MessageSearch: { conversationId?: string; searchText?: string };
  ImageViewer: { attachment: Attachment };

  /** `sequenceNumber` opens the screen at that message instead of the latest one. */
  Conversation: { conversationId: string; sequenceNumber?: number };
  Thread: { conversationId: string; threadRootId: string; sequenceNumber?: number };

  RequestDetail: { requestId: string };
  NewRequest: undefined;
  Balance: undefined;
  Approvals: undefined;
  TeamCalendar: undefined;
  Delegate: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
