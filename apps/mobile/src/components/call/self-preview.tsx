import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BarText, Button, Text } from '@/components/ui';
import { useCallSession, useDevices } from '@/features/call/hooks/use-call';
import { useLackedLanguage } from '@/features/call/hooks/use-language-wish';
import { useTheme } from '@/hooks';
import { Avatar } from './avatar';
import { CameraPreview } from './camera-preview';
import { MicMeter } from './mic-meter';

/** What the rest of Pre-join needs of the window's height, so that the caption language is in view without scrolling. */
const REST_OF_PAGE = 400;
const NAME_FIELD = 90;
const LANGUAGE_NOTICE = 80;
const HEIGHT = { least: 168, tall: 240, most: 360 };

/** One's own picture, with `children` as buttons over it. */
export function SelfPreview({ children }: { children: ReactNode }) {
  const { t } = useTranslation('call');
  const { colors } = useTheme();
  const { devices, entry } = useCallSession();
  const camera = useDevices((state) => state.camera.status);
  const unasked = useDevices((state) => camera === 'unasked' || state.microphone.status === 'unasked');
  const { top, bottom } = useSafeAreaInsets();
  const extras = (entry.asksName ? NAME_FIELD : 0) + (useLackedLanguage() ? LANGUAGE_NOTICE : 0);
  const spare = useWindowDimensions().height - top - bottom - REST_OF_PAGE - extras;
  const height = Math.max(HEIGHT.least, Math.min(HEIGHT.most, spare));
  // In a low picture a row of buttons would cover the face, so they stand at its side.
  const tall = height >= HEIGHT.tall;
  const showsPicture = camera === 'on' || camera === 'previewing';

  return (
    <View
      testID="self-preview"
      className={`overflow-hidden rounded-[30px] border ${tall ? '' : 'flex-row'}`}
      style={{ height, backgroundColor: colors.videoGround, borderColor: colors.border }}
    >
      <CameraPreview />
      <View className="flex-1 items-center justify-center gap-3 px-3 pt-6">
        {!showsPicture && tall && <Avatar name={entry.displayName} size={72} />}
        <BarText>
          {' '}
          {unasked ? (
            <Button compact label={t('prejoin.check')} onPress={() => devices.ask()} />
          ) : (
            !showsPicture && (
              <Text variant="label" color="onFill">
                {t(camera === 'starting' ? 'camera.starting' : 'camera.off')}
              </Text>
            )
          )}
        </BarText>
      </View>
      <View
        className={`self-center rounded-full ${tall ? 'mb-3 flex-row gap-2 p-1' : 'mr-1.5 gap-0.5 p-0.5'}`}
        style={{ backgroundColor: colors.raised }}
      >
        {children}
      </View>
      <View className="absolute left-3 top-3">
        <MicMeter />
      </View>
    </View>
  );
}
