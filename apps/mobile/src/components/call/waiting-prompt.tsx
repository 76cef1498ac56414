import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useName } from '@/features/call/hooks/use-call';
import { useWaitingList } from '@/features/call/hooks/use-waiting-list';
import { Prompt } from './prompt';

interface Props {
  /** On a wall, where a stranger who waits must not get to write. */
  hidesName?: boolean;
  onView: () => void;
}

export function WaitingPrompt({ hidesName, onView }: Props) {
  const { t } = useTranslation('call');
  const { waiting, admitAll } = useWaitingList();
  const name = useName(waiting[0]?.id);
  if (waiting.length === 0) return null;

  const one = waiting.length === 1;
  const number = waiting.length;
  const who = one ? t('people.oneWaits', { name }) : t('people.manyWait', { number });
  return (
    <Prompt text={hidesName ? t('people.waiting', { number }) : who}>
      <Button compact variant="plain" label={t('people.view')} onPress={onView} />
      <Button compact label={t(one ? 'people.admit' : 'people.admitAll')} busy={admitAll.busy} onPress={admitAll.run} />
    </Prompt>
  );
}
