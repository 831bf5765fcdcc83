import { ScrollView } from 'react-native';

import { Avatar, Text, Touchable } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { useConversationMembers } from '@/hooks/conversations/useConversationMembers';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

const MAX_SUGGESTION_COUNT = 10;

interface MentionSuggestionsProps {
  conversationId: string;
  query: string;
  onSelect: (displayName: string) => void;
}

export function MentionSuggestions({ conversationId, query, onSelect }: MentionSuggestionsProps) {
  const styles = useStyles();
  const { userId } = useSession();
  const { data: members = [] } = useConversationMembers(conversationId, query);
  // The search ignores a trailing space, so a completed mention would suggest itself again.
  const suggestions = members
    .filter(({ id, displayName }) => id !== userId && query !== `${displayName} `)
    .slice(0, MAX_SUGGESTION_COUNT);

  if (suggestions.length === 0) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      {suggestions.map((user) => (
        <Touchable
          key={user.id}
          aria-label={`Mention ${user.displayName}`}
          onPress={() => onSelect(user.displayName)}
          style={styles.row}
        >
          <Avatar user={user} size={28} />
          <Text variant="preview" weight="semibold" numberOfLines={1} style={styles.name}>
            {user.displayName}
          </Text>
          <Text variant="footnote" color="secondary" numberOfLines={1} style={styles.jobTitle}>
            {user.jobTitle}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: {
    maxHeight: MIN_TOUCH_SIZE * 3.5,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  name: { flexShrink: 1 },
  jobTitle: { flex: 1 },
}));
