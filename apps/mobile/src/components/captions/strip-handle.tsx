import { useRef, type KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { LEAST_ROWS } from '@/features/captions/strip-layout';
import { useTheme } from '@/hooks';

const KEYS: Partial<Record<string, number>> = { ArrowUp: 1, ArrowRight: 1, ArrowDown: -1, ArrowLeft: -1 };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A tap wobbles less than this, in points. */
const TAP = 6;
const GRAB = Platform.select({
  web: { cursor: 'ns-resize', touchAction: 'none', userSelect: 'none' } as unknown as ViewStyle,
});

interface Props {
  rows: number;
  mostRows: number;
  rowHeight: number;
  /** Nothing stands for the usual height. */
  onRows: (rows: number | undefined) => void;
}

/** Sets the strip's height, row by row. For those who can't drag, a tap goes between the tallest and the usual. */
export function StripHandle({ rows, mostRows, rowHeight, onRows }: Props) {
  const { t } = useTranslation('captions');
  const { colors } = useTheme();
  const start = useRef({ y: 0, rows, moved: false });
  const set = (wanted: number) => onRows(Math.min(mostRows, Math.max(LEAST_ROWS, wanted)));

  const grab = ({ nativeEvent }: GestureResponderEvent) => {
    start.current = { y: nativeEvent.pageY, rows, moved: false };
  };
  const drag = ({ nativeEvent }: GestureResponderEvent) => {
    const risen = start.current.y - nativeEvent.pageY;
    start.current.moved ||= Math.abs(risen) > TAP;
    if (start.current.moved) set(start.current.rows + Math.round(risen / rowHeight));
  };
  const release = () => {
    if (!start.current.moved) onRows(rows < mostRows ? mostRows : undefined);
  };
  const onKeyDown = ({ key }: KeyboardEvent) => KEYS[key] && set(rows + KEYS[key]);

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={t('strip.height')}
      aria-valuemin={LEAST_ROWS}
      aria-valuemax={mostRows}
      aria-valuenow={rows}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => set(rows + (nativeEvent.actionName === 'increment' ? 1 : -1))}
      {...(Platform.OS === 'web' && { onKeyDown })}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={drag}
      onResponderRelease={release}
      className="absolute top-0 h-11 w-28 items-center self-center rounded-xl pt-1"
      style={GRAB}
    >
      <View className="h-1 w-9 rounded-full" style={{ backgroundColor: colors.muted }} />
    </View>
  );
}
