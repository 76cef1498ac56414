import type { SharedFile } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useAction } from '@/features/call/hooks/use-action';
import { useCallSession } from '@/features/call/hooks/use-call';

export function PresentButton({ file: { id, name }, onPresented }: { file: SharedFile; onPresented: () => void }) {
  const { t } = useTranslation('files');
  const { call } = useCallSession();
  const present = useAction(() => call.ask('presenter.show', { file: { fileId: id, page: 1 } }).then(onPresented));
  return (
    <Button
      compact
      variant="outline"
      label={t('present.start')}
      accessibilityLabel={t('present.startName', { name })}
      busy={present.busy}
      onPress={present.run}
    />
  );
}
