import { ScreenCapturePickerView } from '@livekit/react-native-webrtc';
import { useEffect, useRef, type Component, type ComponentType, type Ref } from 'react';
import { findNodeHandle, NativeModules, Platform, View } from 'react-native';
import { useCallSession } from '@/features/call/hooks/use-call';

const Picker = ScreenCapturePickerView as ComponentType<{ ref: Ref<Component> }>;

/** iOS starts a broadcast only from its own button, which is kept out of sight and pressed when a share begins. */
function HiddenPicker() {
  const { screen } = useCallSession();
  const picker = useRef<Component>(null);
  useEffect(
    () =>
      screen.store.subscribe(({ status }) => {
        const manager = NativeModules.ScreenCapturePickerViewManager as { show(tag: number | null): void };
        if (status === 'starting') manager.show(findNodeHandle(picker.current));
      }),
    [screen],
  );
  return (
    <View aria-hidden className="absolute h-0 w-0 overflow-hidden">
      <Picker ref={picker} />
    </View>
  );
}

export const BroadcastPicker = () => Platform.OS === 'ios' && <HiddenPicker />;
