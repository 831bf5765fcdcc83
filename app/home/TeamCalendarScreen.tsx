import { TeamCalendar } from '@/components/absences/calendar/TeamCalendar';
import { TeamCalendarSkeleton } from '@/components/absences/calendar/TeamCalendarSkeleton';
import { ErrorState, Screen, StackHeader } from '@/components/ui';
import { useWorkCalendar } from '@/hooks/calendars/useWorkCalendar';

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
  return <TeamCalendarSkeleton />;
}
