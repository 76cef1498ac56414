import { LANGUAGES } from '@mvm/protocol';
import { View } from 'react-native';
import { useFewWords } from '@/hooks';
import { Choice } from './choice';
import { LanguageSearch, type LanguageChoices } from './language-search';
import { Text } from './text';

/** A meeting's own languages share one row. More are searched. */
const ONE_ROW = 3;

interface Props extends LanguageChoices {
  hint?: string;
  /** For a bar over a list: leaves the label to screen readers. */
  hideLabel?: boolean;
}

function LanguageRow({ label, languages, value, onPick }: LanguageChoices) {
  const several = Array.isArray(value);
  const tight = useFewWords();
  return (
    <View role={several ? 'group' : 'radiogroup'} aria-label={label} className="flex-row flex-wrap gap-2">
      {languages.map((code) => (
        <Choice
          key={code}
          role={several ? 'checkbox' : 'radio'}
          label={LANGUAGES[code].nativeName}
          lang={code}
          fills={languages.length > 1}
          tight={tight}
          chosen={several ? value.includes(code) : value === code}
          onPress={() => onPick(code)}
        />
      ))}
    </View>
  );
}

/** Each language stands under its own name, so that people find theirs whatever the interface's is. */
export function LanguagePicker({ hint, hideLabel, ...choices }: Props) {
  return (
    <View className="gap-2">
      {!hideLabel && <Text variant="label">{choices.label}</Text>}
      {choices.languages.length > ONE_ROW ? <LanguageSearch {...choices} /> : <LanguageRow {...choices} />}
      {hint !== undefined && (
        <Text variant="note" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
