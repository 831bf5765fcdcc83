import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup, Section, SectionFallback, SwitchRow } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { useAbsenceStatus } from '@/hooks/absences/useAbsenceStatus';
import { useLeaveSettings } from '@/hooks/absences/useLeaveSettings';
import { useUpdateLeaveSettings } from '@/hooks/absences/useUpdateLeaveSettings';
import { isLeave } from '@/services/absences/statuses';

export function LeaveSettingsSection() {
  const navigation = useNavigation();
  const settingsQuery = useLeaveSettings();
  const settings = settingsQuery.data;

  return (
    <Section title="While you're on leave">
      {settings ? (
        <RowGroup>
          <PauseRow isSavedOn={settings.pausesNotifications} />
          <ListRow
            icon="user-check"
            title="Delegate"
            value={(settings.chosenDelegate ?? settings.defaultDelegate)?.displayName ?? 'No one'}
            onPress={() => navigation.navigate('Delegate')}
          />
        </RowGroup>
      ) : (
        <SectionFallback query={settingsQuery} />
      )}
    </Section>
  );
}

function PauseRow({ isSavedOn }: { isSavedOn: boolean }) {
  const status = useAbsenceStatus(useSession().userId);
  const { mutate, isPending, variables } = useUpdateLeaveSettings();
  const isOn = isPending ? Boolean(variables.pausesNotifications) : isSavedOn;

  return (
    <SwitchRow
      icon="bell-off"
      title="Pause notifications"
      subtitle={
        isOn && isLeave(status)
          ? 'Paused now, until your leave ends'
          : 'Decisions on your requests still arrive'
      }
      isOn={isOn}
      disabled={isPending}
      onChange={(pausesNotifications) => mutate({ pausesNotifications })}
    />
  );
}
