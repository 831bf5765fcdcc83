import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { Dialog } from './Dialog';

interface DiscardGuardProps {
  title: string;
  isEnabled: boolean;
}

/** Asks for a confirmation before the user leaves a screen with unsaved input. */
export function DiscardGuard({ title, isEnabled }: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <Dialog
      title={title}
      message="What you have entered will be lost."
      closeLabel="Keep editing"
      confirmAction={{
        label: 'Discard',
        variant: 'danger',
        onPress: () => navigation.dispatch(blockedAction),
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
