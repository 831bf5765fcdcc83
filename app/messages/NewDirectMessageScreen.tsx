import type { ScreenProps } from '@/app/navigation/types';
import { ColleaguePicker } from '@/components/colleagues/ColleaguePicker';
import { ShortcutRow } from '@/components/conversations/ShortcutRow';
import { Screen, StackHeader } from '@/components/ui';
import { useOpenDirectMessage } from '@/hooks/conversations/useOpenDirectMessage';

export function NewDirectMessageScreen({ navigation }: ScreenProps<'NewDirectMessage'>) {
  const { openDirectMessage, pendingUserId } = useOpenDirectMessage();

  return (
    <Screen avoidsKeyboard>
      <StackHeader title="New message" backAction="close" />
      <ColleaguePicker pendingUserId={pendingUserId} onSelect={({ id }) => openDirectMessage(id)}>
        <ShortcutRow
          icon="hash"
          title="New channel"
          onPress={() => navigation.navigate('NewChannel')}
        />
      </ColleaguePicker>
    </Screen>
  );
}
