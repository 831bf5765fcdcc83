import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock, Text } from '@/components/ui';
import { describeConversation } from '@/services/conversations/describeConversation';
import type { Conversation } from '@/services/conversations/types';
import { radii, spacing } from '@/theme';

import { ConversationAvatar } from './ConversationAvatar';

const AVATAR_SIZE = 72;

export function ConversationProfile({ conversation }: { conversation: Conversation }) {
  return (
    <View style={styles.profile}>
      <ConversationAvatar conversation={conversation} size={AVATAR_SIZE} />
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {conversation.title}
        </Text>
        <Text variant="footnote" color="secondary" align="center">
          {describeConversation(conversation)}
        </Text>
      </View>
      {conversation.description !== '' && (
        <Text variant="preview" align="center" style={styles.text}>
          {conversation.description}
        </Text>
      )}
    </View>
  );
}

export function ConversationProfileSkeleton() {
  return (
    <Skeleton style={styles.profile}>
      <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radii.xl} />
      <SkeletonBlock width="40%" height={20} />
      <SkeletonBlock width="55%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  text: { alignSelf: 'stretch', gap: 2 },
});
