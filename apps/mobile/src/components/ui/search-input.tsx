import { TextInput, type TextInputProps } from 'react-native';
import { useInputStyle } from '@/components/form/use-input-style';
import { useTheme } from '@/hooks';

interface Props extends TextInputProps {
  label: string;
  /** Of what is typed, if that is not the interface's. */
  lang?: string;
}

export function SearchInput({ label, lang, style, ...rest }: Props) {
  const { colors } = useTheme();
  return (
    <TextInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.muted}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      {...rest}
      style={[useInputStyle({ lang }), { minHeight: 44, borderRadius: 22 }, style]}
    />
  );
}
