import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useInputStyle } from '@/components/form/use-input-style';
import { useViewerTag } from '@/features/captions/hooks/use-viewer';
import { useTheme } from '@/hooks';

export function SearchField({ value, onChange }: { value: string; onChange: (typed: string) => void }) {
  const { t } = useTranslation('captions');
  const { colors } = useTheme();
  const box = useInputStyle({ lang: useViewerTag() });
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
      style={[box, { flex: 1, minWidth: 0, minHeight: 44, borderRadius: 22 }]}
    />
  );
}
