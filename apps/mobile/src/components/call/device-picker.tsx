import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choice, IconButton, Sheet, Text } from '@/components/ui';
import { useCallSession } from '@/features/call/hooks/use-call';
import { useDeviceChoices } from '@/features/call/hooks/use-device-choices';
import { DEVICE_KINDS } from '@/features/call/media/devices';

/** A button and its sheet, there only when there is something to choose. */
export function DevicePicker({ size }: { size: number }) {
  const { t } = useTranslation('call');
  const { devices } = useCallSession();
  const [open, setOpen] = useState(false);
  const lists = { microphone: useDeviceChoices('microphone'), camera: useDeviceChoices('camera') };
  if (DEVICE_KINDS.every((kind) => lists[kind].choices.length < 2)) return null;

  return (
    <>
      <IconButton icon="options-outline" label={t('devices.choose')} size={size} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('devices.choose')} onClose={() => setOpen(false)}>
        {DEVICE_KINDS.filter((kind) => lists[kind].choices.length > 0).map((kind) => (
          <View key={kind} role="radiogroup" aria-label={t(`${kind}.name`)} className="gap-2">
            <Text variant="label">{t(`${kind}.name`)}</Text>
            {lists[kind].choices.map(({ id, label }) => (
              <Choice
                key={id}
                label={label}
                chosen={id === lists[kind].currentId}
                onPress={() => devices.choose(kind, id)}
              />
            ))}
          </View>
        ))}
      </Sheet>
    </>
  );
}
