import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DeviceToggle } from '@/components/call/device-toggle';
import { Text } from '@/components/ui';
import { useCall } from '@/features/call/hooks/use-call';
import { useFullStage, useSetFullStage } from '@/features/files/hooks/use-full-stage';
import { useTheme } from '@/hooks';
import { FullScreenButton } from './full-screen-button';

interface Props {
  testID: string;
  title: string | undefined;
  /** A second line, such as the page's number. */
  detail?: string;
  controls?: ReactNode;
  children: ReactNode;
}

/** What a presented file and a shared screen stand in. Its name and buttons are under it, where they hide nothing. */
export function PresentationFrame({ testID, title, detail, controls, children }: Props) {
  const { colors } = useTheme();
  const isFull = useFullStage();
  const readsOnly = useCall((state) => state.readsOnly);
  return (
    <View testID={testID} className="flex-1">
      <View
        className="flex-1 overflow-hidden border-y"
        style={{ backgroundColor: colors.videoGround, borderColor: colors.border }}
      >
        {children}
      </View>
      <View className="flex-row items-center gap-1 py-1 pl-4 pr-2">
        <View role="status" className="flex-1">
          <Text role="heading" variant="label" numberOfLines={1}>
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="note" color="muted" numberOfLines={1}>
              {detail}
            </Text>
          )}
        </View>
        {controls}
        {/* The toolbar is away, and nobody should have to wonder whether they are heard. */}
        {isFull && !readsOnly && <DeviceToggle kind="microphone" size={44} />}
        <FullScreenButton isFull={isFull} onChange={useSetFullStage()} />
      </View>
    </View>
  );
}
