import { useEffect } from 'react';

import { Button, IconTile, Notice, ScreenFooter } from '@/components/ui';
import { useEnrollmentStatus } from '@/hooks/enrollment/useEnrollmentStatus';
import { useActivateServer } from '@/hooks/servers/useActivateServer';
import type { ServerProfile } from '@/services/servers/profileStore';

import { Hero } from './Hero';
import { VerificationCard } from './VerificationCard';

interface EnrollmentStatusProps {
  profile: ServerProfile;
  isRemoving: boolean;
  onRemove: () => void;
}

/** Shows the company's decision on `profile`, and switches to that server once it is approved. */
export function EnrollmentStatus({ profile, isRemoving, onRemove }: EnrollmentStatusProps) {
  const { data: status, errorUpdatedAt, dataUpdatedAt } = useEnrollmentStatus(profile);
  const { mutate: activateServer } = useActivateServer();
  const hasLastPollFailed = errorUpdatedAt > dataUpdatedAt;

  useEffect(() => {
    if (status === 'active') activateServer(profile.id);
  }, [status, activateServer, profile.id]);

  if (status === 'rejected') {
    return (
      <>
        <Hero
          image={<IconTile icon="shield-off" tone="danger" size={80} shape="circle" />}
          title="This phone was not approved"
          message="Your administrator rejected it. Ask them for a new code if you think that is a mistake."
        />
        <ScreenFooter>
          <Button label="Start over" isLoading={isRemoving} onPress={onRemove} />
        </ScreenFooter>
      </>
    );
  }
  return (
    <>
      <Hero
        image={<IconTile icon="shield" size={80} shape="circle" />}
        title="Waiting for company approval"
        message="Your administrator sees this number next to your phone. You can close the app while you wait."
      >
        <VerificationCard profile={profile} />
      </Hero>
      <ScreenFooter>
        {hasLastPollFailed && (
          <Notice tone="warning" icon="wifi-off" message="Can't reach the server. Still trying…" />
        )}
        <Button label="Cancel" variant="secondary" isLoading={isRemoving} onPress={onRemove} />
      </ScreenFooter>
    </>
  );
}
