import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button, Text, Touchable } from '@/components/ui';
import { useJoinChannel } from '@/hooks/conversations/useJoinChannel';
import type { Channel } from '@/services/conversations/types';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/text';

import { ConversationAvatar } from './ConversationAvatar';

interface ChannelRowProps {
  channel: Channel;
  onLeave: (channel: Channel) => void;
}

/** A public channel. A member can open or leave it, and anyone else can join it. */
export function ChannelRow({ channel, onLeave }: ChannelRowProps) {
  const navigation = useNavigation();
  const join = useJoinChannel();

  if (!channel.isMember) {
    return (
      <View style={styles.row}>
        <View accessible style={styles.summary}>
          <ChannelSummary channel={channel} />
        </View>
        <Button
          label="Join"
          accessibilityLabel={`Join ${channel.title}`}
          size="compact"
          // The list recycles this row, with its mutation, for other channels.
          isLoading={join.isPending && join.variables === channel.id}
          onPress={() => join.mutate(channel.id)}
          style={styles.button}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('Conversation', { conversationId: channel.id })}
        style={styles.summary}
      >
        <ChannelSummary channel={channel} />
      </Touchable>
      {channel.canLeave && (
        <Button
          label="Leave"
          accessibilityLabel={`Leave ${channel.title}`}
          variant="secondary"
          size="compact"
          onPress={() => onLeave(channel)}
          style={styles.button}
        />
      )}
    </View>
  );
}

function ChannelSummary({ channel }: { channel: Channel }) {
  return (
    <>
      <ConversationAvatar conversation={channel} size={48} />
      <View style={styles.text}>
        <Text variant="headline" numberOfLines={1}>
          {channel.title}
        </Text>
        {channel.description !== '' && (
          <Text variant="footnote" numberOfLines={2}>
            {channel.description}
          </Text>
        )}
        <Text variant="footnote" color="secondary">
          {channel.isMember && (
            <Text variant="footnote" weight="semibold" color="success">
              {'Joined · '}
            </Text>
          )}
          {formatCount(channel.memberCount, 'member')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  button: { minWidth: 72 },
});
