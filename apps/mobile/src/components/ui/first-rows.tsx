import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';

/** What a phone shows at once. The rest of the first rows are drawn right after. */
const SCREENFUL = 6;
const FIRST_ROWS = 20;
const MORE_ROWS = 100;

/** The start of a list, and a button for more, so that it opens as fast with a thousand rows as with a few. */
export function FirstRows<Item>({
  of: items,
  children: row,
}: {
  of: readonly Item[];
  children: (item: Item) => ReactNode;
}) {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState(FIRST_ROWS);
  const drawn = useDeferredValue(wanted, SCREENFUL);
  return (
    <>
      {items.slice(0, drawn).map(row)}
      {items.length > Math.max(drawn, FIRST_ROWS) && (
        <Button compact variant="plain" label={t('common.more')} onPress={() => setWanted(wanted + MORE_ROWS)} />
      )}
    </>
  );
}
