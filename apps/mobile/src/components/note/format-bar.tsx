import type { MouseEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextStyle, View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '@/components/ui';
import type { Command, Format, ToolbarState } from '@/features/note/messages';
import { useTheme } from '@/hooks';

/** Ionicons has none of these but the bullets. */
const FORMATS: { format: Format; glyph?: string; style?: TextStyle }[] = [
  { format: 'bold', glyph: 'B', style: { fontWeight: '700' } },
  {
    format: 'italic',
    glyph: 'I',
    style: { fontFamily: Platform.OS === 'ios' ? 'Georgia' : 'serif', fontStyle: 'italic' },
  },
  { format: 'heading', glyph: 'H' },
  { format: 'bulletList' },
  { format: 'orderedList', glyph: '1.' },
];

/** A button that took the focus would close the keyboard. */
const KEEP_FOCUS: object = Platform.OS === 'web' ? { onMouseDown: (event: MouseEvent) => event.preventDefault() } : {};

interface Props extends ToolbarState {
  onCommand: (command: Command) => void;
}

export function FormatBar({ active, canUndo, onCommand }: Props) {
  const { t } = useTranslation('note');
  const { colors } = useTheme();

  return (
    <View
      {...KEEP_FOCUS}
      role="group"
      aria-label={t('note.formats')}
      className="flex-row items-center gap-0.5 border-b px-2 py-1"
      style={{ borderColor: colors.border }}
    >
      {FORMATS.map(({ format, glyph, style }) => {
        const isOn = active.includes(format);
        const color = isOn ? 'onFill' : 'primary';
        return (
          <Touchable
            key={format}
            {...(Platform.OS === 'web' ? { 'aria-pressed': isOn } : { 'aria-selected': isOn })}
            aria-label={t(`format.${format}`)}
            onPress={() => onCommand(format)}
            className="items-center justify-center rounded-full"
            style={isOn && { backgroundColor: colors.primaryFill[0] }}
          >
            {glyph ? (
              <Text aria-hidden allowFontScaling={false} variant="subtitle" color={color} style={style}>
                {glyph}
              </Text>
            ) : (
              <Icon name="list" size={24} color={color} />
            )}
          </Touchable>
        );
      })}
      <View className="flex-1" />
      <IconButton
        icon="arrow-undo-outline"
        variant="plain"
        label={t('note.undo')}
        disabled={!canUndo}
        onPress={() => onCommand('undo')}
      />
    </View>
  );
}
