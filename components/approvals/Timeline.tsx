import { View } from 'react-native';

import { Card, type IconName, IconTile, Text } from '@/components/ui';
import type { TimelineEntry } from '@/services/approvals/timeline';
import { createStylesHook, radii, spacing, type Tone } from '@/theme';

const STATE_ICONS: Record<TimelineEntry['state'], { icon: IconName; tone: Tone }> = {
  sent: { icon: 'send', tone: 'accent' },
  waiting: { icon: 'more-horizontal', tone: 'secondary' },
  pending: { icon: 'clock', tone: 'warning' },
  approved: { icon: 'check', tone: 'success' },
  rejected: { icon: 'x', tone: 'danger' },
  skipped: { icon: 'minus', tone: 'secondary' },
  cancelled: { icon: 'slash', tone: 'secondary' },
};

export function Timeline({ entries }: { entries: TimelineEntry[] }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {entries.map((entry, index) => (
        <TimelineRow key={index} entry={entry} isLast={index === entries.length - 1} />
      ))}
    </Card>
  );
}

function TimelineRow({ entry, isLast }: { entry: TimelineEntry; isLast: boolean }) {
  const styles = useStyles();
  const isInactive = entry.state === 'waiting' || entry.state === 'skipped';

  return (
    <View accessible style={styles.row}>
      <View style={styles.marker}>
        <IconTile {...STATE_ICONS[entry.state]} size={28} shape="circle" />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.text, !isLast && styles.spacedText]}>
        <Text variant="headline" color={isInactive ? 'secondary' : 'heading'}>
          {entry.title}
        </Text>
        <Text variant="footnote" color="secondary">
          {entry.details}
        </Text>
        {entry.comment ? (
          <View style={styles.comment}>
            <Text selectable style={styles.commentText}>
              {entry.comment}
            </Text>
          </View>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  marker: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: 3, backgroundColor: colors.border },
  text: { flex: 1, paddingTop: 3 },
  spacedText: { paddingBottom: spacing.lg },
  comment: {
    marginTop: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
  commentText: { fontSize: 14, lineHeight: 20 },
}));
