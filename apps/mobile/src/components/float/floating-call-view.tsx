import { RTCView } from '@livekit/react-native-webrtc';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showToast } from '@/components/ui';
import { useOfferFloat } from '@/features/float/use-float';
import { FloatingText } from './floating-text';

/** In points. iOS takes only the shape from it, and doesn't say how large it made the window. */
const SIZE = { width: 300, height: 126 };
const FONT_SIZE = 17;

/** A video view with no video, whose children iOS shows in picture-in-picture once the app is left. */
function Source() {
  // The library drops a child that comes before the view has its options.
  const [isReady, setIsReady] = useState(false);
  return (
    <View aria-hidden className="absolute" style={{ pointerEvents: 'none' }} onLayout={() => setIsReady(true)}>
      <RTCView iosPIP={{ preferredSize: SIZE, startAutomatically: true }} style={{ width: 1, height: 1 }}>
        {isReady && (
          <View collapsable={false} className="absolute">
            <FloatingText size={SIZE} fontSize={FONT_SIZE} />
          </View>
        )}
      </RTCView>
    </View>
  );
}

export function FloatingCallView() {
  const { t } = useTranslation('controls');
  const [isOn, setIsOn] = useState(false);
  useOfferFloat({
    isOn,
    setOn(on) {
      setIsOn(on);
      if (on) showToast(t('float.whenAway'));
      return Promise.resolve();
    },
  });
  return isOn && <Source />;
}
