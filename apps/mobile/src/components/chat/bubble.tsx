import { directionOf, directionOfLanguage } from '@mvm/protocol';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useViewer } from '@/features/captions/hooks/use-viewer';
import type { ShownMessage } from '@/features/chat/chat';
import { readingOfMessage } from '@/features/chat/reading';
import { useTheme } from '@/hooks';

/** A message's text, and below it the translation for this reader. */
export function Bubble({ message, isOwn }: { message: ShownMessage; isOwn: boolean }) {
  const { colors } = useTheme();
  const { original, translation } = readingOfMessage(message, useViewer(), isOwn);
  const isMirrored = directionOfLanguage(translation?.language) === 'rtl';
  const ground = isOwn
    ? { backgroundColor: colors.primaryFill[0], borderColor: colors.primaryFill[0] }
    : { backgroundColor: colors.raised, borderColor: colors.border };

  return (
    <View className="max-w-[88%] gap-1.5 overflow-hidden rounded-2xl border px-3 py-2" style={ground}>
      <Text
        testID="chat-text"
        selectable
        color={isOwn ? 'onFill' : 'text'}
        lang={original.language}
        dir={directionOf(original.text, original.language)}
      >
        {original.text}
      </Text>
      {translation && (
        <View
          className={`gap-1.5 border-t pt-1.5 ${isMirrored ? 'flex-row-reverse' : 'flex-row'}`}
          style={{ borderColor: colors.border }}
        >
          <View className="pt-1">
            <Icon
              name={isMirrored ? 'return-down-back-outline' : 'return-down-forward-outline'}
              size={16}
              color="primary"
            />
          </View>
          <Text testID="chat-translation" selectable color="primary" lang={translation.language} className="shrink">
            {translation.text}
          </Text>
        </View>
      )}
    </View>
  );
}
