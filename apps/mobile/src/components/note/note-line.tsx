import type { NoteLine as Line } from '@mvm/protocol/transcript';
import { Text as NativeText, View } from 'react-native';
import { Text } from '@/components/ui';

const INDENT = 24;

export function NoteLine({ isHeading, depth, marker, spans }: Line) {
  return (
    <View className="min-h-6 flex-row">
      {depth > 0 && (
        <Text className="pr-1.5 text-right" style={{ minWidth: depth * INDENT }}>
          {marker}
        </Text>
      )}
      <Text selectable variant={isHeading ? 'heading' : 'body'} className="flex-1">
        {spans.map(({ text, bold, italic }, index) => (
          <NativeText key={index} style={[bold && { fontWeight: '700' }, italic && { fontStyle: 'italic' }]}>
            {text}
          </NativeText>
        ))}
      </Text>
    </View>
  );
}
