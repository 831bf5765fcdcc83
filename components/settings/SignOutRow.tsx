import { useState } from 'react';

import { Dialog, ListRow } from '@/components/ui';
import { useSignOut } from '@/hooks/servers/useSignOut';
import type { ServerProfile } from '@/services/servers/profileStore';

export function SignOutRow({ profile }: { profile: ServerProfile }) {
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="log-out"
        color="danger"
        title="Sign out and remove server"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Sign out of this server?"
          message={`Everything from ${profile.name} is erased from this phone. You will need a new enrollment code to come back.`}
          confirmAction={{
            label: 'Sign out',
            variant: 'danger',
            isLoading: signOut.isPending,
            onPress: () => signOut.mutate(profile),
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
