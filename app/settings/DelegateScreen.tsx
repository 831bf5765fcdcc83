import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { ColleaguePicker } from '@/components/colleagues/ColleaguePicker';
import { ListRow, RowGroup, Screen, StackHeader, Text } from '@/components/ui';
import { useLeaveSettings } from '@/hooks/absences/useLeaveSettings';
import { useUpdateLeaveSettings } from '@/hooks/absences/useUpdateLeaveSettings';
import { spacing } from '@/theme';

export function DelegateScreen({ navigation }: ScreenProps<'Delegate'>) {
  const { data: settings } = useLeaveSettings();
  const { mutate, isPending, variables } = useUpdateLeaveSettings();

  function selectDelegate(delegateId: string | null) {
    mutate({ delegateId }, { onSuccess: () => navigation.goBack() });
  }

  return (
    <Screen avoidsKeyboard>
      <StackHeader title="Delegate" />
      <ColleaguePicker
        pendingUserId={(isPending && variables.delegateId) || undefined}
        onSelect={({ id }) => selectDelegate(id)}
      >
        <View style={styles.header}>
          <Text variant="footnote" color="secondary">
            During your leave, your delegate can decide the requests that wait for you, and
            colleagues see whom to ask.
          </Text>
          {settings && (
            <RowGroup>
              {settings.chosenDelegate && (
                <ListRow
                  title={settings.chosenDelegate.displayName}
                  isSelected
                  onPress={navigation.goBack}
                />
              )}
              <ListRow
                title={settings.defaultDelegate ? 'Your manager' : 'No one'}
                subtitle={settings.defaultDelegate?.displayName}
                isSelected={!settings.chosenDelegate}
                disabled={isPending}
                onPress={() => selectDelegate(null)}
              />
            </RowGroup>
          )}
        </View>
      </ColleaguePicker>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingVertical: spacing.xs, paddingHorizontal: spacing.lg },
});
