import { useEffect, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { ChannelFields } from '@/components/conversations/ChannelFields';
import {
  Button,
  DiscardGuard,
  Screen,
  ScreenFooter,
  ScrollContent,
  StackHeader,
} from '@/components/ui';
import { useCreateChannel } from '@/hooks/conversations/useCreateChannel';
import { useShowConversation } from '@/hooks/conversations/useShowConversation';
import {
  type ChannelInput,
  isTitleTakenError,
  validateChannelTitle,
} from '@/services/conversations/channelInput';

const EMPTY_INPUT: ChannelInput = {
  title: '',
  description: '',
  isPrivate: false,
  isAnnouncement: false,
};

export function NewChannelScreen({ navigation }: ScreenProps<'NewChannel'>) {
  const creation = useCreateChannel();
  const showConversation = useShowConversation();
  const [input, setInput] = useState(EMPTY_INPUT);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const conversationId = creation.data?.id;

  // An effect, because the screen can be left only after a render has disabled the guard.
  useEffect(() => {
    if (!conversationId) return;
    showConversation(conversationId);
    navigation.navigate('AddMembers', { conversationId });
  }, [conversationId, navigation, showConversation]);

  function getTitleError(): string | undefined {
    if (isTitleTakenError(creation.error) && creation.variables?.title === input.title) {
      return 'A channel with this name already exists.';
    }
    return wasSubmitted ? validateChannelTitle(input.title) : undefined;
  }

  function submitForm() {
    setWasSubmitted(true);
    if (!validateChannelTitle(input.title)) creation.mutate(input);
  }

  return (
    <Screen avoidsKeyboard>
      <StackHeader title="New channel" />
      <ScrollContent>
        <ChannelFields
          input={input}
          titleError={getTitleError()}
          onChange={(changes) => setInput({ ...input, ...changes })}
        />
      </ScrollContent>
      <ScreenFooter>
        <Button label="Create channel" isLoading={creation.isPending} onPress={submitForm} />
      </ScreenFooter>
      <DiscardGuard
        title="Discard this channel?"
        isEnabled={!conversationId && (input.title !== '' || input.description !== '')}
      />
    </Screen>
  );
}
