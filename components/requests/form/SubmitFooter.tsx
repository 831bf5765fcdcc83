import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button, Notice, ScreenFooter, Text } from '@/components/ui';
import { describeMissingDays, labelBalancesAfter } from '@/services/balances/describeBalance';
import { getDayUnit } from '@/services/requests/describeRequest';
import type { DraftPreview } from '@/services/requests/draftPreview';
import type { RequestType } from '@/services/requests/types';
import { createStylesHook, spacing, typography } from '@/theme';

interface SubmitFooterProps {
  type: RequestType;
  preview: DraftPreview | null;
  errorMessage: string | null;
  isBusy: boolean;
  onSubmit: () => void;
}

export function SubmitFooter({ type, preview, errorMessage, isBusy, onSubmit }: SubmitFooterProps) {
  const styles = useStyles();
  // Above the keyboard of a small phone, the figures would leave no room for the input.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <ScreenFooter style={styles.footer}>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      {!isKeyboardVisible && <PreviewFigures type={type} preview={preview} />}
      <Button label="Submit request" isLoading={isBusy} onPress={onSubmit} />
    </ScreenFooter>
  );
}

function PreviewFigures({ type, preview }: Pick<SubmitFooterProps, 'type' | 'preview'>) {
  const styles = useStyles();
  if (!preview) {
    return (
      <Text variant="preview" color="secondary" style={styles.label}>
        Tap your first day, then your last.
      </Text>
    );
  }

  const exceededBalances = preview.balances.filter(({ missingDays }) => missingDays > 0);
  const figures = [
    { days: String(preview.days), label: getDayUnit(preview.days, type) },
    ...labelBalancesAfter(preview.balances),
  ];
  return (
    <>
      {exceededBalances.map((balance) => (
        <Notice
          key={balance.year}
          tone="warning"
          icon="alert-triangle"
          message={describeMissingDays(balance)}
        />
      ))}
      <View aria-live="polite" style={styles.figures}>
        {figures.map(({ days, label }) => (
          <Text key={label} variant="title">
            {days}{' '}
            <Text variant="preview" color="secondary" style={styles.label}>
              {label}
            </Text>
          </Text>
        ))}
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  label: { lineHeight: typography.title.lineHeight },
}));
