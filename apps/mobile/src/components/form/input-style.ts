import { FONT_FAMILY } from '@/config/fonts';
import { TYPE, type Colors } from '@/config/theme';

/** The box of every input, in terms that both React Native and CSS understand. */
export const inputStyle = (colors: Colors, invalid = false) =>
  ({
    minHeight: 48,
    paddingLeft: 14,
    paddingRight: 14,
    borderRadius: 12,
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: invalid ? colors.danger : colors.primary,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONT_FAMILY,
    fontSize: TYPE.body.fontSize,
  }) as const;
