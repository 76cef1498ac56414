import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { inputStyle } from '@/components/form/input-style';
import { useTheme } from '@/hooks';

export function SearchField({ value, onChange }: { value: string; onChange: (typed: string) => void }) {
  const { t } = useTranslation('captions');
  const { colors } = useTheme();
  return (
    <TextInput
      role="searchbox"
      aria-label={t('search.open')}
      placeholder={t('search.hint')}
      placeholderTextColor={colors.muted}
      value={value}
      onChangeText={onChange}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={[inputStyle(colors), { flex: 1, minWidth: 0, minHeight: 44, borderRadius: 22 }]}
    />
  );
}
