import { LANGUAGE_CODES, LANGUAGES, type LanguageCode, type Term } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextField } from '@/components/form';
import { Button } from '@/components/ui';
import { useTheme } from '@/hooks';

interface Props {
  term: Term;
  index: number;
  languages: readonly LanguageCode[];
  onFocus: () => void;
  onDone: () => void;
}

/** A row opened in place. It writes straight to the form, so closing it loses nothing. */
export function TermEditor({ term, index, languages, onFocus, onDone }: Props) {
  const { t } = useTranslation('terms');
  const { colors } = useTheme();
  const field = {
    autoCapitalize: 'none',
    autoCorrect: false,
    returnKeyType: 'done',
    onFocus,
    onSubmitEditing: onDone,
  } as const;
  return (
    <View
      role="listitem"
      className="gap-3 p-3"
      style={{ borderTopWidth: index && 1, borderColor: colors.border, backgroundColor: colors.raised }}
    >
      <TextField {...field} name={`terms.${index}.text`} label={t('terms.column')} autoFocus />
      {LANGUAGE_CODES.filter((code) => languages.includes(code) || code in term.translations).map((code) => (
        <TextField
          {...field}
          key={code}
          name={`terms.${index}.translations.${code}`}
          value={term.translations[code] ?? ''}
          label={LANGUAGES[code].nativeName}
          lang={code}
        />
      ))}
      <Button compact variant="outline" className="self-end" label={t('terms.done')} onPress={onDone} />
    </View>
  );
}
