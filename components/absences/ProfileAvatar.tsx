import { useState } from 'react';

import { Avatar, Touchable } from '@/components/ui';
import type { UserSummary } from '@/services/api/types';
import { MIN_TOUCH_SIZE } from '@/theme';

import { ProfileSheet } from './ProfileSheet';

// A screen reader treats a button as one element, so it cannot reach a second button inside it.
const NESTED_PROPS = { role: 'none', accessible: false, focusable: false } as const;

interface ProfileAvatarProps {
  user: UserSummary;
  size?: number;
  isInsideButton?: boolean;
}

/** An avatar that opens its user's profile sheet. */
export function ProfileAvatar({ user, size = 40, isInsideButton = false }: ProfileAvatarProps) {
  // Not a boolean, because a list can recycle this row for another user while the sheet is open.
  const [shownUser, setShownUser] = useState<UserSummary | null>(null);
  const touchExtension = Math.max(0, (MIN_TOUCH_SIZE - size) / 2);

  return (
    <>
      <Touchable
        {...(isInsideButton ? NESTED_PROPS : { 'aria-label': `Profile of ${user.displayName}` })}
        onPress={() => setShownUser(user)}
        style={{ padding: touchExtension, margin: -touchExtension }}
      >
        <Avatar user={user} size={size} />
      </Touchable>
      {shownUser && <ProfileSheet user={shownUser} onClose={() => setShownUser(null)} />}
    </>
  );
}
