import { useState } from 'react';

import { ListRow, RowGroup, Sheet } from '@/components/ui';
import { useAppSettings } from '@/hooks/settings/useAppSettings';
import { useUpdateAppSettings } from '@/hooks/settings/useUpdateAppSettings';

const OPTIONS = [
  { appearance: 'system', label: 'System', icon: 'smartphone' },
  { appearance: 'light', label: 'Light', icon: 'sun' },
  { appearance: 'dark', label: 'Dark', icon: 'moon' },
] as const;

export function AppearanceRow() {
  const settings = useAppSettings();
  const settingsUpdate = useUpdateAppSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = OPTIONS.find(({ appearance }) => appearance === settings.appearance);

  return (
    <>
      <ListRow
        icon="moon"
        title="Appearance"
        value={selectedOption?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Appearance" onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {OPTIONS.map(({ appearance, label, icon }) => (
              <ListRow
                key={appearance}
                icon={icon}
                title={label}
                isSelected={appearance === settings.appearance}
                onPress={() => settingsUpdate.mutate({ appearance })}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
