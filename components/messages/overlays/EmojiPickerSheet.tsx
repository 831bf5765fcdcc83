import { EmojiKeyboard, type EmojiType } from 'rn-emoji-keyboard';

import { Sheet } from '@/components/ui';
import { fontFamilies, MIN_TOUCH_SIZE, radii, useTheme } from '@/theme';

const KEYBOARD_STYLES = {
  container: { borderRadius: 0, shadowOpacity: 0, elevation: 0 },
  header: { fontFamily: fontFamilies.semibold, opacity: 1 },
  searchBar: {
    container: { marginTop: 0, marginRight: 0, borderWidth: 0, borderRadius: radii.md },
    text: { minHeight: MIN_TOUCH_SIZE, fontFamily: fontFamilies.regular, fontSize: 16 },
  },
};

interface EmojiPickerSheetProps {
  onSelect: (emoji: string) => void;
  onClose: () => void;
}

export function EmojiPickerSheet({ onSelect, onClose }: EmojiPickerSheetProps) {
  const { colors } = useTheme();
  const theme = {
    container: colors.background,
    header: colors.secondary,
    skinTonesContainer: colors.fill,
    category: {
      icon: colors.secondary,
      iconActive: colors.accent,
      container: colors.background,
      containerActive: colors.accentTint,
    },
    search: {
      background: colors.fill,
      text: colors.body,
      placeholder: colors.secondary,
      icon: colors.secondary,
    },
  };

  function handleSelect({ emoji }: EmojiType) {
    onSelect(emoji);
    onClose();
  }

  return (
    <Sheet hasOwnScrolling onClose={onClose}>
      <EmojiKeyboard
        onEmojiSelected={handleSelect}
        categoryPosition="bottom"
        enableSearchBar
        disableSafeArea
        theme={theme}
        styles={KEYBOARD_STYLES}
      />
    </Sheet>
  );
}
