import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Banner, Button, Dialog, IconButton } from '@/components/ui';
import { useCallSession, useDevices } from '@/features/call/hooks/use-call';
import { deviceTrouble } from '@/features/call/media/device-trouble';
import { platform } from '@/features/call/media/platform';
import { WaysToBrowser } from './ways-to-browser';

export function DeviceBanner() {
  const { t } = useTranslation(['call', 'app']);
  const { devices } = useCallSession();
  const trouble = useDevices(useShallow(deviceTrouble));
  const [explaining, setExplaining] = useState(false);
  if (!trouble) return null;

  const { problem, subject } = trouble;
  const settle = (how: 'retry' | 'dismiss') => () => {
    setExplaining(false);
    devices.settleFailures(how);
  };
  const explain = () => setExplaining(true);
  const actions = {
    denied: { label: t('devices.settings'), onPress: platform.openSettings ?? explain },
    unsupported: { label: t('builtIn.help'), onPress: explain },
    busy: { label: t('action.retry'), onPress: settle('retry') },
    missing: undefined,
  };
  const unsupported = problem === 'unsupported';

  return (
    <>
      <View className="flex-row items-center">
        <View className="flex-1">
          <Banner
            status="muted"
            message={unsupported ? t('app:join.cannotCapture') : t(`devices.${problem}.${subject}`)}
            action={actions[problem]}
          />
        </View>
        <IconButton variant="plain" icon="close" label={t('devices.dismiss')} onPress={settle('dismiss')} />
      </View>
      <Dialog
        visible={explaining}
        icon="settings-outline"
        title={t(unsupported ? 'builtIn.title' : 'devices.stepsTitle')}
        message={unsupported ? undefined : t('devices.steps')}
        onClose={() => setExplaining(false)}
        actions={
          <>
            <Button compact variant="outline" label={t('devices.keepOff')} onPress={settle('dismiss')} />
            {!unsupported && <Button compact label={t('action.retry')} onPress={settle('retry')} />}
          </>
        }
      >
        {unsupported && <WaysToBrowser />}
      </Dialog>
    </>
  );
}
