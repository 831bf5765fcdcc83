import type { ApprovalFilter } from '@/services/approvals/types';
import type { DateRange } from '@/services/calendars/localDates';
import type { Timeline } from '@/services/messages/types';

/** Every query key. A key that is the prefix of others selects all of them. */
export const queryKeys = {
  attachmentUri: (attachmentId: string, variant: string) => ['attachment', attachmentId, variant],
  biometricsEnrollment: ['biometricsEnrollment'],
  cameraPermission: ['cameraPermission'],
  channelLists: ['channels'],
  channelList: (query: string) => ['channels', query],
  colleagueList: (query: string) => ['colleagues', query],
  allConversations: ['conversation'],
  conversation: (conversationId: string) => ['conversation', conversationId],
  conversationLists: ['conversations'],
  conversationList: (filter: string, query: string) => ['conversations', filter, query],
  memberLists: (conversationId: string) => ['members', conversationId],
  memberList: (conversationId: string, query: string) => ['members', conversationId, query],
  allMessages: ['messages'],
  messages: (conversationId: string) => ['messages', conversationId],
  timeline: ({ conversationId, threadRootId }: Timeline) => [
    'messages',
    conversationId,
    'timeline',
    threadRootId,
  ],
  messageHistory: (timeline: Timeline, around?: number) => [
    ...queryKeys.timeline(timeline),
    around ?? 'latest',
  ],
  threadRoot: (conversationId: string, messageId: string) => [
    'messages',
    conversationId,
    'root',
    messageId,
  ],
  unreadThreads: (conversationId: string) => ['messages', conversationId, 'unreadThreads'],
  nonMemberList: (conversationId: string, query: string) => [
    'members',
    conversationId,
    'nonMembers',
    query,
  ],
  messageSearch: (query: string, conversationId?: string) => ['search', query, conversationId],
  notificationPermission: ['notificationPermission'],
  currentUser: ['currentUser'],
  enrollmentStatus: (serverId: string) => ['enrollmentStatus', serverId],

  approvals: ['approvals'],
  approvalList: (filter: Partial<ApprovalFilter>) => ['approvals', filter],
  balances: ['balances'],
  yearBalances: (year: number | null) => ['balances', 'totals', year],
  annualLedger: (year: number) => ['balances', 'ledger', year],
  myRequests: ['myRequests'],
  allRequests: ['request'],
  request: (requestId: string) => ['request', requestId],
  requestForm: ['requestForm'],

  absenceStatuses: ['absenceStatuses'],
  leaveSettings: ['leaveSettings'],
  profile: (userId: string) => ['profile', userId],
  teamAbsences: ['teamAbsences'],
  teamAbsenceRange: (range: DateRange) => ['teamAbsences', range],
  upcomingTeamAbsences: ['teamAbsences', 'upcoming'],
  workCalendar: ['workCalendar'],
};
