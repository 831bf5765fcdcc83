import { useState } from 'react';
import { View } from 'react-native';

import { EmptyState, FilterPills, SearchField, Sheet } from '@/components/ui';
import {
  applySkinTone,
  EMOJI_CATEGORIES,
  hasSkinTones,
  listEmojis,
  searchEmojis,
  SKIN_TONES,
} from '@/services/messages/emojis';
import { createStylesHook, spacing } from '@/theme';

import { EmojiButton } from './EmojiButton';
import { EmojiGrid } from './EmojiGrid';

interface EmojiPickerSheetProps {
  onSelect: (emoji: string) => void;
  onClose: () => void;
}

export function EmojiPickerSheet({ onSelect, onClose }: EmojiPickerSheetProps) {
  function handleSelect(emoji: string) {
    onSelect(emoji);
    onClose();
  }

  return (
    <Sheet hasOwnScrolling onClose={onClose}>
      <EmojiPicker onSelect={handleSelect} />
    </Sheet>
  );
}

/** Holds the state inside the sheet's portal, which a `value` from outside would reach late. */
function EmojiPicker({ onSelect }: Pick<EmojiPickerSheetProps, 'onSelect'>) {
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<string>(EMOJI_CATEGORIES[0].value);
  const [skinToneModifier, setSkinToneModifier] = useState('');
  const isSearching = searchText.trim() !== '';
  const emojis = isSearching ? searchEmojis(searchText) : listEmojis(category);

  return (
    <>
      <SearchField placeholder="Search emoji" value={searchText} onChangeText={setSearchText} />
      {!isSearching && (
        <FilterPills options={EMOJI_CATEGORIES} selectedValue={category} onSelect={setCategory} />
      )}
      <View style={styles.results}>
        {emojis.length === 0 ? (
          // The wrapper keeps the message at the top, clear of the keyboard.
          <View>
            <EmptyState icon="smile" title="No emoji found" message="Try a simpler word." />
          </View>
        ) : (
          <EmojiGrid
            // Each category and search starts at the top of the grid.
            key={`${category}.${searchText}`}
            emojis={emojis}
            skinToneModifier={skinToneModifier}
            onSelect={onSelect}
          />
        )}
      </View>
      {emojis.some(hasSkinTones) && (
        <View style={styles.skinTones}>
          {SKIN_TONES.map(({ modifier, label }) => (
            <EmojiButton
              key={label}
              emoji={applySkinTone('✋', modifier)}
              label={`${label} skin tone`}
              isSelected={modifier === skinToneModifier}
              onPress={() => setSkinToneModifier(modifier)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  results: { flex: 1, marginTop: spacing.xs },
  skinTones: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
