import { useFont } from '@/config/fonts';
import { TYPE } from '@/config/theme';
import { useTheme } from '@/hooks';

/** The box of every input, in terms that both React Native and CSS understand. */
export function useInputStyle({ invalid, lang }: { invalid?: boolean; lang?: string } = {}) {
  const { colors } = useTheme();
  const font = useFont(lang);
  return {
    minHeight: 48,
    paddingLeft: 14,
    paddingRight: 14,
    borderRadius: 12,
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: invalid ? colors.danger : colors.primary,
    backgroundColor: colors.surface,
    color: colors.text,
    ...font,
    fontSize: TYPE.body.fontSize,
  } as const;
}
