import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { Avatar, Text, Touchable } from '@/components/ui';
import { createSearchExcerpt } from '@/services/conversations/searchExcerpt';
import type { MessageSearchResult } from '@/services/conversations/types';
import { createStylesHook, spacing } from '@/theme';
import { formatRecentTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

interface SearchResultRowProps {
  result: MessageSearchResult;
  query: string;
}

export const SearchResultRow = memo(function SearchResultRow({
  result,
  query,
}: SearchResultRowProps) {
  const { author, conversationId, conversationTitle, sequenceNumber, threadRootId } = result;
  const styles = useStyles();
  const navigation = useNavigation();
  const source =
    result.conversationKind === 'dm' ? `Chat with ${conversationTitle}` : `#${conversationTitle}`;

  function openMessage() {
    if (threadRootId)
      navigation.navigate('Thread', { conversationId, threadRootId, sequenceNumber });
    else navigation.navigate('Conversation', { conversationId, sequenceNumber });
  }

  return (
    <Touchable onPress={openMessage} style={styles.row}>
      <Avatar user={author} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text variant="headline" numberOfLines={1} style={styles.text}>
            {author.displayName}
          </Text>
          <Text variant="footnote" color="secondary">
            {formatRecentTime(result.sentAt)}
          </Text>
        </View>
        <Text variant="footnote" color="secondary" numberOfLines={1}>
          {joinDetails(source, threadRootId && 'Thread')}
        </Text>
        <Text variant="preview" numberOfLines={3} style={styles.excerpt}>
          {createSearchExcerpt(result.body, query).map(({ text, isMatch }, index) =>
            isMatch ? (
              <Text
                key={index}
                variant="preview"
                weight="semibold"
                color="warning"
                style={styles.match}
              >
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: 10,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  excerpt: { marginTop: 2 },
  match: { backgroundColor: colors.warningTint },
}));
