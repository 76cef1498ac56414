import { LANGUAGE_CODES, LANGUAGES, type Term } from '@mvm/protocol';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '@/components/form';
import { Icon, IconButton, Text, Touchable } from '@/components/ui';
import { useTheme } from '@/hooks';

interface Props {
  term: Term;
  index: number;
  problem?: string;
  onEdit: (index: number) => void;
  onRemove: (index: number) => void;
}

/** Memoised, so that a key typed in one row doesn't draw 200. */
export const TermRow = memo(function TermRow({
  term: { text, translations },
  index,
  problem,
  onEdit,
  onRemove,
}: Props) {
  const { t } = useTranslation('terms');
  const { colors } = useTheme();
  const languages = LANGUAGE_CODES.filter((code) => translations[code]);
  const spoken = [text, ...languages.map((code) => translations[code])].join(', ');
  return (
    <View
      role="listitem"
      className="flex-row items-center pr-1"
      style={{ borderTopWidth: index && 1, borderColor: colors.border }}
    >
      <Touchable
        aria-label={t('terms.edit', { term: spoken })}
        onPress={() => onEdit(index)}
        className="flex-1 flex-row items-center gap-2 py-2 pl-3 pr-2"
      >
        <View className="flex-1">
          <Text variant="strong" className="text-left">
            {text}
          </Text>
          {languages.map((code) => (
            <View key={code} className="flex-row items-baseline gap-2">
              <Text variant="note" color="muted" lang={code}>
                {LANGUAGES[code].nativeName}
              </Text>
              <Text variant="original" lang={code} className="shrink">
                {translations[code]}
              </Text>
            </View>
          ))}
          {problem !== undefined && <FieldError message={problem} />}
        </View>
        <Icon name="create-outline" size={22} color="primary" />
      </Touchable>
      <IconButton
        variant="plain"
        icon="trash-outline"
        label={t('terms.remove', { term: text })}
        onPress={() => onRemove(index)}
      />
    </View>
  );
});
