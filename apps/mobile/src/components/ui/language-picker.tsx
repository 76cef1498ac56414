import { LANGUAGES, type LanguageCode } from '@mvm/protocol';
import { View } from 'react-native';
import { useFewWords } from '@/hooks';
import { Choice } from './choice';
import { Text } from './text';

/** A meeting's own languages share one row. */
const ONE_ROW = 3;

interface Props {
  label: string;
  languages: readonly LanguageCode[];
  /** A list, when several can be chosen. */
  value: LanguageCode | LanguageCode[] | undefined;
  onPick: (language: LanguageCode) => void;
  hint?: string;
  /** For a bar over a list: leaves the label to screen readers. */
  hideLabel?: boolean;
}

/** Each language stands under its own name, so that people find theirs whatever the interface's is. */
export function LanguagePicker({ label, languages, value, onPick, hint, hideLabel }: Props) {
  const several = Array.isArray(value);
  const fills = languages.length <= ONE_ROW;
  const tight = useFewWords() && fills;
  return (
    <View className="gap-2">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View role={several ? 'group' : 'radiogroup'} aria-label={label} className="flex-row flex-wrap gap-2">
        {languages.map((code) => (
          <Choice
            key={code}
            role={several ? 'checkbox' : 'radio'}
            label={LANGUAGES[code].nativeName}
            lang={code}
            fills={fills && languages.length > 1}
            tight={tight}
            chosen={several ? value.includes(code) : value === code}
            onPress={() => onPick(code)}
          />
        ))}
      </View>
      {hint !== undefined && (
        <Text variant="note" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
