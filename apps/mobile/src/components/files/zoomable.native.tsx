import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSize } from '@/features/call/hooks/use-size';
import { afterDoubleTap, edgeWithin, within, zoomsFor } from '@/features/files/zoom';
import type { ZoomableProps } from './zoomable.types';

/** The picture is laid out this many times the room's width, since a phone decodes it at the size of its view. */
const DETAIL = 2;

/** Where the picture's top left corner lies in the room. */
interface Place {
  zoom?: number;
  x: number;
  y: number;
}

/** The gestures run off the JavaScript thread, which captions keep busy. */
export function Zoomable({ label, aspect: known, children }: ZoomableProps) {
  const [room = { width: 1, height: 1 }, onLayout] = useSize();
  const aspect = known ?? room.width / room.height;
  const zooms = zoomsFor(room, aspect);
  const wanted = useSharedValue<Place>({ x: 0, y: 0 });

  const placed = ({ zoom: chosen, x, y }: Place) => {
    'worklet';
    const zoom = within(zooms, chosen ?? zooms.first);
    const width = zoom * room.width;
    return { zoom, x: edgeWithin(room.width, width, x), y: edgeWithin(room.height, width / aspect, y) };
  };
  const zoomTo = (next: number, atX: number, atY: number) => {
    'worklet';
    const { zoom, x, y } = placed(wanted.get());
    wanted.set({ zoom: next, x: atX - ((atX - x) * next) / zoom, y: atY - ((atY - y) * next) / zoom });
  };

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      zoomTo(within(zooms, placed(wanted.get()).zoom * scaleChange), focalX, focalY),
    ),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { zoom, x, y } = placed(wanted.get());
        wanted.set({ zoom, x: x + changeX, y: y + changeY });
      }),
    Gesture.Tap()
      .withTestId('zoom')
      .numberOfTaps(2)
      .onStart(({ x, y }) => zoomTo(afterDoubleTap(zooms, placed(wanted.get()).zoom), x, y)),
  );
  const moved = useAnimatedStyle(() => {
    const { zoom, x, y } = placed(wanted.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom / DETAIL }] };
  });

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gestures}>
        <View
          testID="zoomable"
          aria-label={label}
          collapsable={false}
          className="flex-1 overflow-hidden"
          onLayout={onLayout}
        >
          <Animated.View
            testID="zoomed"
            style={[
              { position: 'absolute', width: room.width * DETAIL, aspectRatio: aspect },
              { transformOrigin: 'top left', pointerEvents: 'none' },
              moved,
            ]}
          >
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
