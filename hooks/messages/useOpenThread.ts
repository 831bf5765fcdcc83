import { useNavigation } from '@react-navigation/native';

import type { Message } from '@/services/messages/types';

export function useOpenThread(): (root: Message) => void {
  const navigation = useNavigation();
  return ({ conversationId, id }) =>
    navigation.navigate('Thread', { conversationId, threadRootId: id });
}
