import { type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import { type TextInput as NativeTextInput, View } from 'react-native';

import { Notice, Text, TextInput } from '@/components/ui';
import { completeMention, findMentionQuery, getBodyError } from '@/services/messages/messageInput';
import { createStylesHook, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { MentionSuggestions } from './MentionSuggestions';
import { type SubmitAction, SubmitButton } from './SubmitButton';

interface ComposerInputProps extends PropsWithChildren {
  conversationId: string;
  text: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  autoFocus?: boolean;
  /** Allows a submit with no text. */
  hasFiles: boolean;
  errorMessage?: string | null;
  leading: ReactNode;
  submitAction: SubmitAction;
}

/** The pill of the composer and the editor, under its mention suggestions, error and `children`. */
export function ComposerInput({
  conversationId,
  text,
  onChangeText,
  placeholder,
  autoFocus,
  hasFiles,
  errorMessage,
  leading,
  submitAction,
  children,
}: ComposerInputProps) {
  const styles = useStyles();
  const inputRef = useRef<NativeTextInput>(null);
  const [cursorIndex, setCursorIndex] = useState(0);
  const mentionQuery = findMentionQuery(text, cursorIndex);
  const bodyError = getBodyError(text);
  const visibleError = bodyError ?? errorMessage;

  function insertMention(displayName: string) {
    const completedText = completeMention(text, cursorIndex, displayName);
    onChangeText(completedText);
    setCursorIndex(cursorIndex + completedText.length - text.length);
    inputRef.current?.focus();
  }

  return (
    <View style={styles.container}>
      {mentionQuery !== null && (
        <MentionSuggestions
          conversationId={conversationId}
          query={mentionQuery}
          onSelect={insertMention}
        />
      )}
      {visibleError ? <Notice tone="danger" message={visibleError} /> : null}
      {children}
      <View style={styles.pill}>
        {leading}
        <View style={styles.field}>
          {/* The native placeholder of a multiline input would wrap a long name. */}
          {text === '' && (
            <Text aria-hidden color="secondary" numberOfLines={1} style={styles.placeholder}>
              {placeholder}
            </Text>
          )}
          <TextInput
            ref={inputRef}
            aria-label={placeholder}
            multiline
            autoFocus={autoFocus}
            value={text}
            onChangeText={onChangeText}
            onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
            style={styles.input}
          />
        </View>
        <SubmitButton
          {...submitAction}
          isEnabled={bodyError === null && (hasFiles || text.trim() !== '')}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: spacing.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: 2,
    borderRadius: 25,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  field: { flex: 1, alignSelf: 'center', justifyContent: 'center' },
  placeholder: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  input: { minHeight: MIN_TOUCH_SIZE, maxHeight: 120, paddingTop: 11, paddingBottom: 11 },
}));
