import { useEffect } from 'react';

import { EnrollmentStatus } from '@/components/onboarding/EnrollmentStatus';
import { Screen, StackHeader } from '@/components/ui';
import { useServerProfiles } from '@/hooks/servers/useServerProfiles';
import { useSignOut } from '@/hooks/servers/useSignOut';

import type { ScreenProps } from '../navigation/types';

export function EnrollmentStatusScreen({ navigation, route }: ScreenProps<'EnrollmentStatus'>) {
  const profile = useServerProfiles().find(({ id }) => id === route.params.serverId);
  const signOut = useSignOut();
  const isRemoved = profile === undefined;

  // Both the user's cancellation and an administrator's revocation remove the profile.
  useEffect(() => {
    if (isRemoved) navigation.goBack();
  }, [isRemoved, navigation]);

  return (
    <Screen>
      <StackHeader title="Add server" backAction="close" />
      {profile && (
        <EnrollmentStatus
          profile={profile}
          isRemoving={signOut.isPending}
          onRemove={() => signOut.mutate(profile)}
        />
      )}
    </Screen>
  );
}
