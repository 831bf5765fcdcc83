import { useState } from 'react';

import { VerificationCard } from '@/components/onboarding/VerificationCard';
import { IconTile, ListRow, RowGroup, Sheet, Text } from '@/components/ui';
import type { ServerProfile } from '@/services/servers/profileStore';
import { formatDate } from '@/utils/dates';

const SECURITY_LEVELS = {
  hardware: {
    label: 'Secure hardware',
    tone: 'success',
    description: "The key was made inside this phone's security chip and can't be copied from it.",
  },
  software: {
    label: 'Software',
    tone: 'warning',
    description: 'This phone has no security chip for the key, so its system protects it instead.',
  },
} as const;

export function DeviceKeyRow({ profile }: { profile: ServerProfile }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label, tone, description } = SECURITY_LEVELS[profile.deviceKey.securityLevel];

  return (
    <>
      <ListRow
        icon="shield"
        title="Device key"
        value={label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Device key" onClose={() => setIsSheetOpen(false)}>
          <Text variant="preview" color="secondary">
            Instead of a password, this key proves to your company that it is your phone.
          </Text>
          <RowGroup>
            <ListRow
              leading={<IconTile icon="shield" tone={tone} />}
              title={label}
              subtitle={description}
            />
            <ListRow
              leading={<IconTile icon="server" />}
              title={profile.name}
              subtitle={`Enrolled on ${formatDate(profile.enrolledAt)}`}
            />
          </RowGroup>
          <VerificationCard profile={profile} />
          <Text variant="footnote" color="secondary" align="center">
            Your administrator sees this number next to your phone.
          </Text>
        </Sheet>
      )}
    </>
  );
}
