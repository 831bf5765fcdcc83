import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '@/hooks/ui/useIsNarrowScreen';
import { type ColorName, rowPadding, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  /** Shown beside the title, or below it when both do not fit. */
  badge?: ReactNode;
  subtitle?: string | null;
  /** The icon of an action or a setting. */
  icon?: IconName;
  /** The avatar or tile of a person or thing, whose title is then semibold. */
  leading?: ReactNode;
  /** A setting's current value, shown with a chevron. */
  value?: string;
  /** A chip at the end of the row. On a narrow screen it is shown as a `badge`. */
  status?: ReactNode;
  trailing?: ReactNode;
  color?: ColorName;
  /** Makes the row one option of a single choice. */
  isSelected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  badge,
  subtitle,
  icon,
  leading,
  value,
  status,
  trailing,
  color,
  isSelected,
  disabled,
  onPress,
}: ListRowProps) {
  const isNarrowScreen = useIsNarrowScreen();
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text
            variant={leading ? 'headline' : 'body'}
            color={color}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          {badge}
          {isNarrowScreen && status}
        </View>
        {subtitle ? (
          <Text variant="footnote" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value !== undefined && <RowValue value={value} />}
      {!isNarrowScreen && status}
      {trailing}
      {isSelected && <Icon name="check" color="accent" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

function RowValue({ value }: { value: string }) {
  return (
    <View style={styles.value}>
      <Text variant="preview" color="secondary" numberOfLines={1} style={styles.valueText}>
        {value}
      </Text>
      <Icon name="chevron-right" size={18} color="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...rowPadding,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  value: { maxWidth: '45%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  valueText: { flexShrink: 1 },
});
