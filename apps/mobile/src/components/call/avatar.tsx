import { View } from 'react-native';
import { Text } from '@/components/ui';
import { usePersonColor } from '@/features/captions/hooks/use-person-color';

/** A name's first letter, with its accents, or its first emoji. */
const initialOf = (name: string) => /[\p{L}\p{N}\p{So}]\p{M}*/u.exec(name)?.[0].toUpperCase() ?? '';

/** Someone who has no seat yet has no colour of their own. */
export function Avatar({ participantId = '', name, size }: { participantId?: string; name: string; size: number }) {
  const backgroundColor = usePersonColor(participantId);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Text
        variant="strong"
        color="background"
        allowFontScaling={false}
        style={{ fontSize: Math.max(12, size * 0.42), lineHeight: size }}
      >
        {initialOf(name)}
      </Text>
    </View>
  );
}
