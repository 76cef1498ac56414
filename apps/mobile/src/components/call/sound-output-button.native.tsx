import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Choice, IconButton, Sheet, showToast } from '@/components/ui';
import { useCall } from '@/features/call/hooks/use-call';
import { chooseSoundOutput, soundOutput, soundOutputs, type SoundOutput } from '@/services/native/sound';

export function SoundOutputButton({ size }: { size: number }) {
  const { t } = useTranslation('call');
  const chosen = useStore(soundOutput);
  const silent = useCall(({ links }) => links.media === 'idle');
  const [outputs, setOutputs] = useState<SoundOutput[]>([]);
  const [open, setOpen] = useState(false);
  const fail = () => showToast(t('output.failed'));

  function show(available: SoundOutput[]) {
    setOutputs(available);
    setOpen(true);
  }

  return (
    <>
      <IconButton
        icon="volume-high-outline"
        label={t('output.title')}
        variant={chosen === 'automatic' ? 'outline' : 'solid'}
        size={size}
        disabled={silent}
        onPress={() => void soundOutputs().then(show, fail)}
      />
      <Sheet visible={open} title={t('output.title')} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={t('output.title')} className="gap-2">
          {outputs.map((output) => (
            <Choice
              key={output}
              label={t(`output.${output}`)}
              chosen={output === chosen}
              onPress={() => void chooseSoundOutput(output).then(() => setOpen(false), fail)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
