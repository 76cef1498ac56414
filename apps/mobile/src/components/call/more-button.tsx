import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { IconDisc, Sheet, Text, Touchable, type IconName } from '@/components/ui';
import { useHand } from '@/features/call/hooks/use-hand';
import { useSound } from '@/features/call/hooks/use-sound';
import { useFloat } from '@/features/float/use-float';
import { useLargeText } from '@/hooks';
import { hasWebRtc } from '@/utils/browser';
import { SoundOutputButton } from './sound-output-button';
import { Badge, ToolbarButton } from './toolbar-button';

function Row({ icon, label, hint, onPress }: { icon: IconName; label: string; hint?: string; onPress: () => void }) {
  // Large hints would push the last rows out of view.
  const showsHint = !useLargeText() && hint !== undefined;
  return (
    <Touchable aria-label={label} accessibilityHint={hint} onPress={onPress} className="flex-row items-center gap-3">
      <IconDisc name={icon} />
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {showsHint && (
          <Text variant="note" color="muted">
            {hint}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** What is needed too seldom for a place on the toolbar. */
export function MoreButton({ onProjector }: { onProjector: () => void }) {
  const { t } = useTranslation(['controls', 'call']);
  const [open, setOpen] = useState(false);
  const hand = useHand();
  const sound = useSound();
  const float = useFloat();
  const closing = (act: () => void) => () => {
    act();
    setOpen(false);
  };

  return (
    <>
      <ToolbarButton
        icon="ellipsis-horizontal"
        word={t('more.title')}
        hint={hand.isRaised ? t('hand.isRaised') : undefined}
        badge={hand.isRaised && <Badge icon="hand-right" />}
        open={open}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('more.title')} onClose={() => setOpen(false)}>
        <Row
          icon="hand-right-outline"
          label={t(hand.isRaised ? 'hand.lower' : 'hand.raise')}
          onPress={closing(hand.toggle)}
        />
        {float && (
          <Row icon="browsers-outline" label={float.label} hint={t('float.hint')} onPress={closing(float.toggle)} />
        )}
        <Row
          icon="easel-outline"
          label={t('projector.title')}
          hint={t('projector.hint')}
          onPress={closing(onProjector)}
        />
        {hasWebRtc() && (
          <Row
            icon={sound.isOn ? 'volume-mute-outline' : 'volume-medium-outline'}
            label={sound.label}
            hint={t('sound.hint')}
            onPress={closing(sound.toggle)}
          />
        )}
        {Platform.OS !== 'web' && (
          <View className="flex-row items-center gap-3">
            <SoundOutputButton size={44} />
            <Text aria-hidden variant="strong" className="flex-1">
              {t('call:output.title')}
            </Text>
          </View>
        )}
      </Sheet>
    </>
  );
}
