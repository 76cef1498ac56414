import type { LanguageCode } from '@mvm/protocol';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useParagraphs } from '@/features/captions/hooks/use-paragraphs';

export function RollingCaptions({ language, fontSize }: { language: LanguageCode; fontSize: number; size?: { width: number; height: number } }) {
  return (
    <View className="flex-1 justify-end overflow-hidden">
      {useParagraphs(language).map(({ text }, index) => (
        <Text key={index} variant="caption" style={{ fontSize, lineHeight: fontSize * 1.4 }}>{text}</Text>
      ))}
    </View>
  );
}
