import type { LanguageCode } from '@mvm/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeviceToggle } from '@/components/call/device-toggle';
import { FullScreenButton } from '@/components/files/full-screen-button';
import { IconButton, LanguagePicker, Sheet } from '@/components/ui';
import { useCall } from '@/features/call/hooks/use-call';
import { CAN_HIDE_BROWSER } from '@/features/files/hooks/use-full-window';

interface Props {
  languages: LanguageCode[];
  shown: LanguageCode[];
  onToggle: (language: LanguageCode) => void;
  onClose: () => void;
}

export function ProjectorControls({ languages, shown, onToggle, onClose }: Props) {
  const { t } = useTranslation('controls');
  const [choosing, setChoosing] = useState(false);
  const [isFull, setIsFull] = useState(false);
  const readsOnly = useCall((state) => state.readsOnly);
  return (
    <View className="flex-row flex-wrap justify-end gap-1">
      {/* The lecturer's own laptop may be the one that is projected. */}
      {!readsOnly && <DeviceToggle kind="microphone" size={44} />}
      {languages.length > 1 && (
        <IconButton icon="language-outline" label={t('projector.languages')} onPress={() => setChoosing(true)} />
      )}
      {CAN_HIDE_BROWSER && <FullScreenButton isFull={isFull} onChange={setIsFull} />}
      <IconButton icon="close" label={t('projector.close')} onPress={onClose} />
      <Sheet visible={choosing} title={t('projector.languages')} onClose={() => setChoosing(false)}>
        <LanguagePicker
          hideLabel
          label={t('projector.languages')}
          languages={languages}
          value={shown}
          onPick={onToggle}
        />
      </Sheet>
    </View>
  );
}
