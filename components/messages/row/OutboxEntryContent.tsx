import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LocalFileList } from '@/components/attachments/LocalFileList';
import { Icon, Text, Touchable } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import type { OutboxEntry } from '@/services/messages/outboxStore';
import { extendTouchHeight, spacing, typography } from '@/theme';

import { MessageBody } from './MessageBody';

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
          <Touchable onPress={() => outbox.retryEntry(entry.idempotencyKey)} style={styles.action}>
            <Icon name="refresh-cw" size={14} color="danger" />
            <Text variant="footnote" weight="medium" color="danger">
              Not sent. Tap to retry
            </Text>
          </Touchable>
          <Touchable onPress={onOptionsPress} style={styles.action}>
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
  action: {
    ...extendTouchHeight(typography.footnote.lineHeight),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
