import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Text } from '@/components/ui';
import { useName } from '@/features/call/hooks/use-call';
import { useWaitingList } from '@/features/call/hooks/use-waiting-list';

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
    <Card
      role="alert"
      className="flex-row flex-wrap items-center justify-end gap-x-1"
      style={{ padding: 8, paddingLeft: 16 }}
    >
      <View className="shrink grow basis-24">
        <Text variant="label" numberOfLines={3}>
          {hidesName ? t('people.waiting', { number }) : who}
        </Text>
      </View>
      <Button compact variant="plain" label={t('people.view')} onPress={onView} />
      <Button compact label={t(one ? 'people.admit' : 'people.admitAll')} busy={admitAll.busy} onPress={admitAll.run} />
    </Card>
  );
}
