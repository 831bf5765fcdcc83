import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that ends the current flow in a conversation, from which Back leads to the tabs. */
export function useShowConversation(): (conversationId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (conversationId) => {
      navigation.dispatch(StackActions.popToTop());
      navigation.navigate('Conversation', { conversationId });
    },
    [navigation],
  );
}
