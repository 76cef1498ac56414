import { directionOf, fitsMessage, LENGTHS, messageText } from '@mvm/protocol';
import { useId, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { FieldError } from '@/components/form/field-error';
import { useInputStyle } from '@/components/form/use-input-style';
import { IconButton } from '@/components/ui';
import { TYPE } from '@/config/theme';
import { useCallSession } from '@/features/call/hooks/use-call';
import { useViewerTag } from '@/features/captions/hooks/use-viewer';
import { useChat } from '@/features/chat/use-chat';
import { useTheme } from '@/hooks';
import { typingProps } from './typing';

/** A pill that grows to four lines, and then scrolls. */
const FIELD = {
  flex: 1,
  minWidth: 0,
  minHeight: 44,
  maxHeight: 116,
  paddingVertical: 9,
  borderRadius: 22,
  lineHeight: TYPE.body.lineHeight,
};

export function Composer({ onSent }: { onSent: () => void }) {
  const { t } = useTranslation(['chat', 'app']);
  const { colors } = useTheme();
  const { chat } = useCallSession();
  const field = useRef<TextInput>(null);
  const errorId = useId();
  const draft = useChat((state) => state.draft);
  const text = messageText(draft);
  const sendable = fitsMessage(text);
  const problem = text === '' || sendable ? undefined : t('app:form.tooLong', { count: LENGTHS.chatMessage.max });
  const lang = useViewerTag();
  const box = useInputStyle({ invalid: problem !== undefined, lang });
  // By the words, since a reader of Arabic may write in English too.
  const dir = directionOf(draft);
  const flow = { writingDirection: dir, textAlign: dir === 'rtl' ? 'right' : 'left' } as const;
  const described = { lang, dir, 'aria-invalid': problem !== undefined, 'aria-describedby': problem && errorId };

  function send() {
    if (!sendable) return;
    chat.send();
    onSent();
  }
  const { style, ...typing } = typingProps(send);

  return (
    <View className="gap-1.5 border-t px-3 py-2" style={{ borderColor: colors.border }}>
      <View className="flex-row items-end gap-2">
        <TextInput
          ref={field}
          multiline
          aria-label={t('composer.label')}
          accessibilityHint={problem}
          {...described}
          {...typing}
          placeholder={t('composer.label')}
          placeholderTextColor={colors.muted}
          value={draft}
          onChangeText={(typed) => chat.setDraft(typed)}
          style={[box, FIELD, flow, style]}
        />
        <IconButton
          variant="solid"
          icon="arrow-up"
          label={t('composer.send')}
          disabled={!sendable}
          onPress={() => {
            send();
            // A browser gives the focus to the button, which would close the keyboard.
            field.current?.focus();
          }}
        />
      </View>
      {problem !== undefined && <FieldError id={errorId} message={problem} />}
    </View>
  );
}
