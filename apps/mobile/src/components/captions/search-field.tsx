import { TextInput } from 'react-native';
import { useInputStyle } from '@/components/form/use-input-style';
import { useViewerTag } from '@/features/captions/hooks/use-viewer';
import { useTheme } from '@/hooks';

interface Props {
  label: string;
  hint?: string;
  value: string;
  onChange: (typed: string) => void;
}

/** Fills the row that it stands in. */
export function SearchField({ label, hint = label, value, onChange }: Props) {
  const { colors } = useTheme();
  const box = useInputStyle({ lang: useViewerTag() });
  return (
    <TextInput
      role="searchbox"
      aria-label={label}
      placeholder={hint}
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
