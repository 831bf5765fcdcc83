import { ActivityIndicator, View } from 'react-native';

import { AbsenceBadge } from '@/components/absences/AbsenceBadge';
import { ProfileAvatar } from '@/components/absences/ProfileAvatar';
import { Avatar, Icon, ListRow, Touchable } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { useAbsenceStatus } from '@/hooks/absences/useAbsenceStatus';
import type { Colleague } from '@/services/api/types';
import { createStylesHook, radii, useTheme } from '@/theme';
import { joinDetails } from '@/utils/text';

interface ColleagueRowProps {
  colleague: Colleague;
  /** Makes the row one option of a multiple choice. */
  isChecked?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

/** A person with their job. The user's own row cannot be pressed. */
export function ColleagueRow({ colleague, isChecked, isLoading, onPress }: ColleagueRowProps) {
  const { colors } = useTheme();
  const { userId } = useSession();
  const status = useAbsenceStatus(colleague.id);
  const rowProps = {
    title: colleague.displayName,
    badge: <AbsenceBadge status={status} />,
    subtitle: joinDetails(colleague.jobTitle, colleague.department),
    leading: <Avatar user={colleague} />,
  };

  if (colleague.id === userId) return <ListRow {...rowProps} title={`${rowProps.title} (you)`} />;
  if (isChecked === undefined) {
    const spinner = isLoading && <ActivityIndicator color={colors.secondary} />;
    return (
      <ListRow
        {...rowProps}
        leading={<ProfileAvatar user={colleague} isInsideButton />}
        trailing={spinner}
        disabled={isLoading}
        onPress={onPress}
      />
    );
  }
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress}>
      <ListRow {...rowProps} trailing={<Checkbox isChecked={isChecked} />} />
    </Touchable>
  );
}

function Checkbox({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.checkbox, isChecked && styles.checkedCheckbox]}>
      {isChecked && <Icon name="check" size={15} color="onAccent" />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  checkbox: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.secondary,
  },
  checkedCheckbox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
