import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LocalFileList } from '@/components/attachments/LocalFileList';
import { Icon, Text, Touchable } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import type { OutboxEntry } from '@/services/messages/outboxStore';
import { spacing } from '@/theme';

import { MessageBody } from './MessageBody';

// Extends a line of 18 dp to a 44 dp touch target.
const ACTION_HIT_SLOP = { top: 13, bottom: 13 };

interface OutboxEntryContentProps {
  entry: OutboxEntry;
  bodyProps: AccessibilityProps;
  onOptionsPress: () => void;
}

export function OutboxEntryContent({ entry, bodyProps, onOptionsPress }: OutboxEntryContentProps) {
  const { outbox } = useSession();
  const progressByFileId = useStore(outbox.progressStore);
  const isSending = entry.state === 'sending';

  return (
    <>
      <View
        accessible
        aria-busy={isSending}
        accessibilityHint={isSending ? 'Sending' : undefined}
        {...bodyProps}
        style={[styles.content, isSending && styles.sending]}
      >
        <MessageBody body={entry.body} />
        {entry.files.length > 0 && (
          <LocalFileList
            files={entry.files}
            progressByFileId={isSending ? progressByFileId : undefined}
          />
        )}
      </View>
      {entry.errorMessage !== null && (
        <Text variant="footnote" color="danger">
          {entry.errorMessage}
        </Text>
      )}
      {!isSending && (
        <View aria-live="polite" style={styles.actions}>
          <Touchable
            hitSlop={ACTION_HIT_SLOP}
            onPress={() => outbox.retryEntry(entry.idempotencyKey)}
            style={styles.retry}
          >
            <Icon name="refresh-cw" size={14} color="danger" />
            <Text variant="footnote" weight="medium" color="danger">
              Not sent. Tap to retry
            </Text>
          </Touchable>
          <Touchable hitSlop={ACTION_HIT_SLOP} onPress={onOptionsPress}>
            <Text variant="footnote" weight="medium" color="secondary">
              Options
            </Text>
          </Touchable>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 3 },
  sending: { opacity: 0.6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  retry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
