import { LANGUAGES, type LanguageCode } from '@mvm/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { i18n as catalogues } from '@/config/i18n';
import english from '@/config/locales/en/languages.json';
import { findLanguages } from '@/features/languages/find-languages';
import { languageName } from '@/features/languages/language-name';
import { likelyLanguages, rememberLanguage } from '@/features/languages/recent-languages';
import { Button } from './button';
import { Choice } from './choice';
import { SearchInput } from './search-input';
import { Text } from './text';

catalogues.addResourceBundle('en', 'languages', english);

/** So many show until the rest are asked for, which keeps what follows in a form within reach. */
const FIRST = 8;

export interface LanguageChoices {
  label: string;
  languages: readonly LanguageCode[];
  /** A list, when several can be chosen. */
  value: LanguageCode | LanguageCode[] | undefined;
  onPick: (language: LanguageCode) => void;
  /** For the interface's language, which someone may have to find without reading the rest: all show, with no notes. */
  ownNamesOnly?: boolean;
  /** What to do about a language that a search doesn't find. */
  whenMissing?: ReactNode;
}

function Notes({ code }: { code: LanguageCode }) {
  const { t, i18n } = useTranslation('languages');
  const { nativeName, heardPoorly } = LANGUAGES[code];
  const name = languageName(code, i18n.language);
  return (
    <>
      {name !== undefined && name.toLowerCase() !== nativeName.toLowerCase() && (
        <Text variant="note" color="muted">
          {name}
        </Text>
      )}
      {heardPoorly && (
        <Text variant="note" color="warning">
          {t('picker.heardPoorly')}
        </Text>
      )}
    </>
  );
}

export function LanguageSearch({ label, languages, value, onPick, ownNamesOnly, whenMissing }: LanguageChoices) {
  const { t, i18n } = useTranslation('languages');
  const several = Array.isArray(value);
  const chosen = [value ?? []].flat();
  // Fixed while it shows, so that nothing moves under a thumb.
  const [first] = useState(() => [...chosen, ...likelyLanguages()]);
  const [tapped, setTapped] = useState<LanguageCode[]>([]);
  const [isWhole, setIsWhole] = useState(ownNamesOnly);
  const [typed, setTyped] = useState('');

  const all = [...new Set([...first, ...languages])].filter((code) => languages.includes(code));
  const isSearching = typed.trim() !== '';
  const shown = isSearching
    ? findLanguages(typed, all, i18n.language)
    : all.filter((code, index) => isWhole || index < FIRST || chosen.includes(code) || tapped.includes(code));

  function pick(code: LanguageCode) {
    if (!chosen.includes(code)) rememberLanguage(code);
    setTapped([...tapped, code]);
    onPick(code);
  }

  function pickBest() {
    const [best] = shown;
    if (!isSearching || !best) return;
    if (!chosen.includes(best)) pick(best);
    setTyped('');
  }

  function showAll() {
    setTyped('');
    setIsWhole(true);
  }

  return (
    <>
      <SearchInput label={t('picker.search')} value={typed} onChangeText={setTyped} onSubmitEditing={pickBest} />
      <View role={several ? 'group' : 'radiogroup'} aria-label={label} className="flex-row flex-wrap gap-2">
        {shown.map((code) => (
          <Choice
            key={code}
            role={several ? 'checkbox' : 'radio'}
            label={LANGUAGES[code].nativeName}
            lang={code}
            chosen={chosen.includes(code)}
            onPress={() => pick(code)}
          >
            {!ownNamesOnly && <Notes code={code} />}
          </Choice>
        ))}
      </View>
      {shown.length === 0 && (
        <>
          <Text role="status" color="muted">
            {t('picker.none')}
          </Text>
          {whenMissing}
        </>
      )}
      {shown.length < all.length && (
        <Button compact variant="plain" label={t('picker.all', { number: all.length })} onPress={showAll} />
      )}
    </>
  );
}
