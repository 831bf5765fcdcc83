import { TeamOverlapCard } from '@/components/absences/TeamOverlapCard';
import { DecisionFooter } from '@/components/approvals/DecisionFooter';
import { Timeline } from '@/components/approvals/Timeline';
import { AttachmentList } from '@/components/attachments/AttachmentList';
import { CancelFooter } from '@/components/requests/CancelFooter';
import { RequestCard } from '@/components/requests/RequestCard';
import { RequestDetailSkeleton } from '@/components/requests/RequestDetailSkeleton';
import {
  ErrorState,
  Notice,
  Screen,
  ScrollContent,
  Section,
  StackHeader,
  UnavailableState,
} from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { useRequest } from '@/hooks/requests/useRequest';
import { hasErrorCode } from '@/services/api/errors';
import { describeDelegation } from '@/services/approvals/describeRoute';
import { buildTimeline } from '@/services/approvals/timeline';

import type { ScreenProps } from '../navigation/types';

export function RequestDetailScreen({ route }: ScreenProps<'RequestDetail'>) {
  const { requestId } = route.params;
  return (
    <Screen>
      <StackHeader title="Request" />
      <RequestDetail key={requestId} requestId={requestId} />
    </Screen>
  );
}

function RequestDetail({ requestId }: { requestId: string }) {
  const { userId } = useSession();
  const { data: request, error, refetch } = useRequest(requestId);

  if (!request && !error) return <RequestDetailSkeleton />;
  // After a reassignment the cache can hold a request that the user may no longer see.
  if (hasErrorCode(error, 'not_found')) {
    return <UnavailableState message="This request may have moved to another approver." />;
  }
  if (!request) return <ErrorState error={error} onRetry={refetch} />;

  const isOwnRequest = request.requesterId === userId;
  const delegation = describeDelegation(request, userId);
  return (
    <>
      <ScrollContent onRefresh={refetch}>
        {delegation && <Notice icon="user-check" tone="accent" message={delegation} />}
        <RequestCard request={request} showsRequester={!isOwnRequest} />
        {request.teamOverlap && <TeamOverlapCard overlap={request.teamOverlap} />}
        {request.attachments.length > 0 && (
          <Section title="Attachments">
            <AttachmentList attachments={request.attachments} />
          </Section>
        )}
        <Section title="Approval steps">
          <Timeline entries={buildTimeline(request, userId)} />
        </Section>
      </ScrollContent>
      {isOwnRequest && request.status === 'pending' && <CancelFooter request={request} />}
      {request.ownStep?.state === 'pending' && <DecisionFooter request={request} />}
    </>
  );
}
