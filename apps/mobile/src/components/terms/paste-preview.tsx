import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from '@mvm/protocol';
import type { Column, Role } from '@mvm/protocol/terms';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Card, Choice, Text, Toggle } from '@/components/ui';
import type { Paste } from '@/features/terms/use-paste';
import { useTheme } from '@/hooks';
import { TermsTable } from './terms-table';

const SAMPLES = 5;
const sample = (texts: string[]) => texts.slice(0, SAMPLES).join(' · ') + (texts.length > SAMPLES ? ' …' : '');

interface ColumnProps {
  column: Column;
  number: number;
  languages: readonly LanguageCode[];
  onRole: (role: Role) => void;
}

function ColumnCard({ column: { heading, cells, role }, number, languages, onRole }: ColumnProps) {
  const { t } = useTranslation('terms');
  const { colors } = useTheme();
  const title = heading || t('terms.columnNumber', { number });
  const choice = (value: Role, label: string, lang?: string) => (
    <Choice key={value} tight fills label={label} lang={lang} chosen={role === value} onPress={() => onRole(value)} />
  );
  return (
    <Card
      role="radiogroup"
      aria-label={title}
      className="gap-2"
      style={{ padding: 12, ...(!role && { borderColor: colors.warning }) }}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="label" color={role ? 'text' : 'warning'}>
            {role ? title : `${title} · ${t('terms.ask')}`}
          </Text>
          <Text variant="original" color="muted" numberOfLines={2}>
            {sample(cells.filter(Boolean))}
          </Text>
        </View>
        <View className="min-w-20 flex-row">{choice('ignore', t('terms.ignore'))}</View>
      </View>
      <View className="flex-row flex-wrap gap-1">
        {choice('term', t('terms.term'))}
        {LANGUAGE_CODES.filter((code) => languages.includes(code) || code === role).map((code) =>
          choice(code, LANGUAGES[code].nativeName, code),
        )}
      </View>
    </Card>
  );
}

/** How the box was read, for the host to correct before anything is added. */
export function PastePreview({ paste, languages }: { paste: Paste; languages: readonly LanguageCode[] }) {
  const { t } = useTranslation('terms');
  const { table, added, skipped } = paste;
  const titles = table.titles.flatMap(({ cells }) => cells.filter(Boolean));
  return (
    <View className="gap-3">
      <Toggle label={t('terms.header')} value={table.hasHeader} onChange={paste.setHeader} />
      {titles.length > 0 && <Banner status="muted" message={t('terms.titles', { list: sample(titles) })} />}
      {table.columns.map((column, index) => (
        <ColumnCard
          key={index}
          column={column}
          number={index + 1}
          languages={languages}
          onRole={(role) => paste.setRole(index, role)}
        />
      ))}
      {skipped.length > 0 && <Banner message={t('terms.skipped', { list: sample(skipped.map(({ text }) => text)) })} />}
      {added.length > 0 && <TermsTable terms={added} />}
    </View>
  );
}
