import { useEffect, useId, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useLiveRegion, useTheme } from '@/hooks';
import { Text } from './text';
import { clearOf, useTitles, type Span } from './titles';

const VISIBLE_MS = 4000;
const HEADER_HEIGHT = 68;

const useToast = create<{ message?: string; hosts: string[] }>(() => ({ hosts: [] }));
let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string): void {
  clearTimeout(timer);
  useToast.setState({ message });
  timer = setTimeout(() => useToast.setState({ message: undefined }), VISIBLE_MS);
}

function Toast({ message }: { message: string }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const titles = useTitles();
  const [spans, setSpans] = useState<Span[]>([]);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const measured: Span[] = [];
    for (const title of titles) {
      title.measureInWindow((_x, y, _width, tall) => {
        if (measured.push([y, tall]) === titles.length) setSpans(measured);
      });
    }
  }, [titles, height]);

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      className="max-w-page rounded-3xl border px-5 py-3"
      style={{
        backgroundColor: colors.text,
        borderColor: colors.background,
        top: clearOf(spans, [top + HEADER_HEIGHT, height]),
      }}
    >
      <Text variant="label" color="background" className="text-center">
        {message}
      </Text>
    </View>
  );
}

/** A modal covers the root's host, so each has its own, and the newest shows the toast. */
export function ToastHost() {
  const id = useId();
  const message = useToast((toast) => (toast.hosts.at(-1) === id ? toast.message : undefined));
  const live = useLiveRegion(message);

  useEffect(() => {
    useToast.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useToast.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  return (
    <View {...live} className="absolute inset-x-4 top-0 items-center" style={{ pointerEvents: 'none' }}>
      {message !== undefined && <Toast key={message} message={message} />}
    </View>
  );
}
