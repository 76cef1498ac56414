import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen } from '@/components/ui';
import { useAllowedBack } from '@/features/call/hooks/use-allowed-back';
import { useCallSession } from '@/features/call/hooks/use-call';
import type { Over } from '@/features/call/state/call-state';
import { EndedScreen } from './ended';

/** For someone who was declined or removed. Being allowed back opens no device until they tap. */
export function KeptOutScreen({ phase, onExit }: { phase: Over; onExit: () => void }) {
  const { t } = useTranslation(['call', 'captions']);
  const { call, entry } = useCallSession();
  if (!useAllowedBack()) return <EndedScreen phase={phase} onExit={onExit} />;
  return (
    <Screen
      title={entry.preview.title}
      footer={
        <>
          <Button label={t('captions:ended.rejoin')} onPress={() => call.comeBack()} />
          <Button variant="outline" label={t('captions:ended.home')} onPress={onExit} />
        </>
      }
    >
      <Notice icon="person-add-outline" title={t('allowedBack.title')} message={t('allowedBack.hint')} />
    </Screen>
  );
}
