import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Banner, Button, Dialog } from '@/components/ui';
import { useCallSession, useDevices } from '@/features/call/hooks/use-call';
import { deviceTrouble } from '@/features/call/media/device-trouble';
import { platform } from '@/features/call/media/platform';

export function DeviceBanner() {
  const { t } = useTranslation('call');
  const { devices } = useCallSession();
  const trouble = useDevices(useShallow(deviceTrouble));
  const [explaining, setExplaining] = useState(false);
  if (!trouble) return null;

  const { problem, subject } = trouble;
  const settle = (how: 'retry' | 'dismiss') => () => {
    setExplaining(false);
    devices.settleFailures(how);
  };
  const action =
    problem === 'denied'
      ? { label: t('devices.settings'), onPress: platform.openSettings ?? (() => setExplaining(true)) }
      : problem === 'busy'
        ? { label: t('action.retry'), onPress: settle('retry') }
        : { label: t('action.ok'), onPress: settle('dismiss') };

  return (
    <>
      <Banner
        status="muted"
        message={problem === 'unsupported' ? t('devices.unsupported') : t(`devices.${problem}.${subject}`)}
        action={action}
      />
      <Dialog
        visible={explaining}
        icon="settings-outline"
        title={t('devices.stepsTitle')}
        message={t('devices.steps')}
        onClose={() => setExplaining(false)}
        actions={
          <>
            <Button compact variant="outline" label={t('devices.keepOff')} onPress={settle('dismiss')} />
            <Button compact label={t('action.retry')} onPress={settle('retry')} />
          </>
        }
      />
    </>
  );
}
