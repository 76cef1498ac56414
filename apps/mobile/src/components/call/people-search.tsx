import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useInputStyle } from '@/components/form/use-input-style';
import { useTheme } from '@/hooks';

export function PeopleSearch({ value, onChange }: { value: string; onChange: (typed: string) => void }) {
  const { t } = useTranslation('call');
  const { colors } = useTheme();
  return (
    <TextInput
      role="searchbox"
      aria-label={t('people.search')}
      placeholder={t('people.search')}
      placeholderTextColor={colors.muted}
      value={value}
      onChangeText={onChange}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={[useInputStyle(), { minHeight: 44, borderRadius: 22, margin: 12, marginBottom: 0 }]}
    />
  );
}
