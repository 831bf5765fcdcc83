import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { Chip, IconTile, ListRow, RowGroup } from '@/components/ui';
import { useActivateServer } from '@/hooks/servers/useActivateServer';
import { useServerProfiles } from '@/hooks/servers/useServerProfiles';
import { formatHost } from '@/services/servers/enrollmentInput';
import type { ServerProfile } from '@/services/servers/profileStore';

/** The saved servers, followed by `children`. Pressing a server switches to it. */
export function ServerRows({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const profiles = useServerProfiles();
  const activation = useActivateServer();

  function openServer({ id, status, isActive }: ServerProfile) {
    if (status === 'pending') navigation.navigate('EnrollmentStatus', { serverId: id });
    else if (isActive) navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    else activation.mutate(id);
  }

  return (
    <RowGroup>
      {profiles.map((profile) => (
        <ListRow
          key={profile.id}
          title={profile.name}
          subtitle={formatHost(profile.host)}
          leading={<IconTile icon="server" tone={profile.isActive ? 'accent' : 'duty'} />}
          status={<ServerStatusChip profile={profile} />}
          disabled={activation.isPending}
          onPress={() => openServer(profile)}
        />
      ))}
      {children}
    </RowGroup>
  );
}

function ServerStatusChip({ profile }: { profile: ServerProfile }) {
  if (profile.isRejected) return <Chip label="Not approved" tone="danger" />;
  if (profile.status === 'pending') return <Chip label="Waiting" tone="warning" />;
  return profile.isActive ? <Chip label="Active" tone="success" /> : null;
}
