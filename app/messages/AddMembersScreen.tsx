import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { ColleaguePicker } from '@/components/colleagues/ColleaguePicker';
import { Button, Screen, ScreenFooter, StackHeader } from '@/components/ui';
import { useAddMembers } from '@/hooks/conversations/useAddMembers';
import { useConversation } from '@/hooks/conversations/useConversation';
import { formatCount } from '@/utils/text';

export function AddMembersScreen({ navigation, route }: ScreenProps<'AddMembers'>) {
  const { conversationId } = route.params;
  const channel = useConversation(conversationId).data;
  const addition = useAddMembers(conversationId);
  const [userIds, setUserIds] = useState<string[]>([]);

  function toggleUser(userId: string) {
    setUserIds(
      userIds.includes(userId) ? userIds.filter((id) => id !== userId) : [...userIds, userId],
    );
  }

  return (
    <Screen avoidsKeyboard>
      <StackHeader title="Add members" subtitle={channel?.title} backAction="close" />
      <ColleaguePicker
        excludedChannelId={conversationId}
        selectedUserIds={userIds}
        onSelect={({ id }) => toggleUser(id)}
      />
      <ScreenFooter>
        <Button
          label={userIds.length > 0 ? `Add ${formatCount(userIds.length, 'member')}` : 'Add'}
          disabled={userIds.length === 0}
          isLoading={addition.isPending}
          onPress={() => addition.mutate(userIds, { onSuccess: () => navigation.goBack() })}
        />
      </ScreenFooter>
    </Screen>
  );
}
