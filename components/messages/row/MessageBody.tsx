import { useMemo } from 'react';
import { type AccessibilityProps, Linking } from 'react-native';

import { Text } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import type { UserSummary } from '@/services/api/types';
import { type BodySegment, parseBody } from '@/services/messages/bodySegments';
import { createStylesHook, typography } from '@/theme';

interface MessageBodyProps extends AccessibilityProps {
  body: string;
  mentions?: UserSummary[];
  isEdited?: boolean;
}

export function MessageBody({ body, mentions, isEdited = false, ...textProps }: MessageBodyProps) {
  const styles = useStyles();
  const { userId } = useSession();
  const showToast = useShowToast();
  const segments = useMemo(() => parseBody(body, mentions ?? []), [body, mentions]);

  function openLink(url: string) {
    Linking.openURL(url).catch(() =>
      showToast({ kind: 'error', message: 'No app on this phone can open that link.' }),
    );
  }

  function renderSegment(segment: BodySegment, index: number) {
    switch (segment.kind) {
      case 'text':
        return segment.text;
      case 'link':
        return (
          <Text
            key={index}
            role="link"
            color="accent"
            onPress={() => openLink(segment.url)}
            style={styles.link}
          >
            {segment.text}
          </Text>
        );
      case 'mention':
        return (
          <Text
            key={index}
            color="accent"
            weight="semibold"
            style={segment.userId === userId && styles.ownMention}
          >
            {segment.text}
          </Text>
        );
    }
  }

  if (body === '') return null;
  return (
    <Text {...textProps} align="auto">
      {segments.map(renderSegment)}
      {isEdited && (
        <Text variant="caption" color="secondary" style={styles.editedLabel}>
          {' (edited)'}
        </Text>
      )}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  link: { textDecorationLine: 'underline' },
  ownMention: { backgroundColor: colors.accentTint },
  // On a phone, a nested text's smaller line height would apply to its whole line.
  editedLabel: { lineHeight: typography.body.lineHeight },
}));
