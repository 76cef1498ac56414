import { LANGUAGE_CODES, LANGUAGES, type Term } from '@mvm/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useTheme } from '@/hooks';

/** Narrower columns would break most words, so a wider table scrolls sideways. */
const LEAST_COLUMN = 108;
const FIRST_ROWS = 8;

function Cell({ role, children }: { role: 'cell' | 'columnheader'; children: ReactNode }) {
  return (
    <View role={role} className="flex-1 px-3 py-2">
      {children}
    </View>
  );
}

/** What a paste would add, with a column for each language that has a translation. */
export function TermsTable({ terms }: { terms: readonly Term[] }) {
  const { t } = useTranslation(['terms', 'app']);
  const [whole, setWhole] = useState(false);
  const { colors } = useTheme();
  const languages = LANGUAGE_CODES.filter((code) => terms.some(({ translations }) => translations[code]));
  const title = t('terms.toAdd', { number: terms.length });
  return (
    <View className="gap-1.5">
      <Text variant="label">{title}</Text>
      <View className="overflow-hidden rounded-2xl border" style={{ borderColor: colors.border }}>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
          <View
            role="table"
            aria-label={title}
            className="grow"
            style={{ width: (languages.length + 1) * LEAST_COLUMN }}
          >
            <View role="row" className="flex-row" style={{ backgroundColor: colors.raised }}>
              <Cell role="columnheader">
                <Text variant="note" color="muted">
                  {t('terms.column')}
                </Text>
              </Cell>
              {languages.map((code) => (
                <Cell key={code} role="columnheader">
                  <Text variant="note" color="muted" lang={code}>
                    {LANGUAGES[code].nativeName}
                  </Text>
                </Cell>
              ))}
            </View>
            {(whole ? terms : terms.slice(0, FIRST_ROWS)).map(({ text, translations }, index) => (
              <View key={index} role="row" className="flex-row border-t" style={{ borderColor: colors.border }}>
                <Cell role="cell">
                  <Text variant="label">{text}</Text>
                </Cell>
                {languages.map((code) => (
                  <Cell key={code} role="cell">
                    <Text variant="original" lang={code}>
                      {translations[code]}
                    </Text>
                  </Cell>
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
      </View>
      {!whole && terms.length > FIRST_ROWS && (
        <Button compact variant="plain" label={t('app:common.more')} onPress={() => setWhole(true)} />
      )}
    </View>
  );
}
