import { TeamCalendar } from '@/components/absences/calendar/TeamCalendar';
import {
  ErrorState,
  RowsSkeleton,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  StackHeader,
} from '@/components/ui';
import { useWorkCalendar } from '@/hooks/calendars/useWorkCalendar';
import { radii } from '@/theme';

export function TeamCalendarScreen() {
  return (
    <Screen>
      <StackHeader title="Team calendar" />
      <TeamCalendarContent />
    </Screen>
  );
}

function TeamCalendarContent() {
  const { data: schedule, error, refetch } = useWorkCalendar();

  if (schedule) return <TeamCalendar schedule={schedule} />;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <ScrollContent>
      <Skeleton>
        <SkeletonBlock height={320} borderRadius={radii.lg} />
      </Skeleton>
      <RowsSkeleton rowCount={3} />
    </ScrollContent>
  );
}
