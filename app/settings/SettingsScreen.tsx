import { useNavigation } from '@react-navigation/native';

import { LeaveSettingsSection } from '@/components/absences/LeaveSettingsSection';
import { ServerRows } from '@/components/servers/ServerRows';
import { AppearanceRow } from '@/components/settings/AppearanceRow';
import { AppLockRow } from '@/components/settings/AppLockRow';
import { DeviceKeyRow } from '@/components/settings/DeviceKeyRow';
import { NotificationsRow } from '@/components/settings/NotificationsRow';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { SignOutRow } from '@/components/settings/SignOutRow';
import {
  Card,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  TabHeader,
} from '@/components/ui';
import { useActiveProfile } from '@/hooks/servers/useActiveProfile';
import { useScreenRefresh } from '@/hooks/ui/useScreenRefresh';
import { queryKeys } from '@/services/cache/queryKeys';

export function SettingsScreen() {
  const navigation = useNavigation();
  const profile = useActiveProfile();
  useScreenRefresh(queryKeys.currentUser, queryKeys.leaveSettings);

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollContent>
        <ProfileCard />
        <Section title="Servers">
          <ServerRows>
            <ListRow
              icon="plus"
              color="accent"
              title="Add server"
              onPress={() => navigation.navigate('Enroll')}
            />
          </ServerRows>
        </Section>
        <Section title="This phone">
          <RowGroup>
            <AppLockRow />
            <NotificationsRow />
            <AppearanceRow />
            {profile && <DeviceKeyRow profile={profile} />}
          </RowGroup>
        </Section>
        <LeaveSettingsSection />
        <Card>{profile && <SignOutRow profile={profile} />}</Card>
      </ScrollContent>
    </Screen>
  );
}
