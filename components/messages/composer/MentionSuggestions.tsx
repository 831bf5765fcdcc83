import { ScrollView } from 'react-native';

import { useSession } from '@/context/SessionContext';
import { useConversationMembers } from '@/hooks/conversations/useConversationMembers';
import { getMentionName, selectSuggestions } from '@/services/messages/messageInput';
import { createStylesHook, MIN_TOUCH_SIZE, radii } from '@/theme';

import { MentionSuggestionRow } from './MentionSuggestionRow';

interface MentionSuggestionsProps {
  conversationId: string;
  query: string;
  onSelect: (displayName: string) => void;
}

export function MentionSuggestions({ conversationId, query, onSelect }: MentionSuggestionsProps) {
  const styles = useStyles();
  const { userId } = useSession();
  const { data: members = [] } = useConversationMembers(conversationId, query);
  const suggestions = selectSuggestions(members, query).filter(({ id }) => id !== userId);

  if (suggestions.length === 0) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      {suggestions.map((user) => (
        <MentionSuggestionRow
          key={user.id}
          user={user}
          onPress={() => onSelect(getMentionName(user, members))}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: {
    maxHeight: MIN_TOUCH_SIZE * 3.5,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
