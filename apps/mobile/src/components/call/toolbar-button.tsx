import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Icon, showToast, Text, Touchable, type IconName } from '@/components/ui';
import { tooltip } from '@/components/ui/tooltip';
import type { ColorName, Colors } from '@/config/theme';
import { useReturnFocus, useTheme } from '@/hooks';

const MOST_SHOWN = 99;
/** Longer than usual, so that a slow tap on the microphone still mutes it. */
const LONG_PRESS_MS = 1200;
/** Short words take equal room, and a long one what it needs. */
const WORD = { minWidth: 42, textAlign: 'center', fontWeight: '600' } as const;

/** A red fill means one thing on the toolbar: nobody can hear you. */
type Look = 'tab' | 'openTab' | 'outline' | 'solid' | 'muted' | 'leave';

function looksOf(colors: Colors): Record<Look, [ink: ColorName, ground: ViewStyle]> {
  const outlined = { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface };
  const filled = { backgroundColor: colors.primaryFill[0] };
  return {
    tab: ['primary', {}],
    openTab: ['onFill', filled],
    outline: ['primary', outlined],
    solid: ['onFill', filled],
    muted: ['onFill', { backgroundColor: colors.destructiveFill }],
    leave: ['danger', outlined],
  };
}

interface Props {
  icon: IconName;
  /** A word, shown under the icon. */
  word: string;
  /** What it does, where the word doesn't say. A screen reader reads it, and a tooltip or a long press shows it. */
  label?: string;
  /** What the badge means, or why the button is off. */
  hint?: string;
  look?: Look;
  /** Given if it opens something, from which the focus comes back. */
  open?: boolean;
  badge?: ReactNode;
  disabled?: boolean;
  /** For one whose word changes, so that the others don't move under a thumb. */
  minWidth?: number;
  onPress: () => void;
}

/** As in a phone's own tab bar, the word keeps its size. A long press says it in large text. */
export function ToolbarButton(props: Props) {
  const { icon, word, label = word, hint, look = 'outline', open, badge, disabled, minWidth, onPress } = props;
  const [ink, ground] = looksOf(useTheme().colors)[look];
  const inCapsule = look === 'tab' || look === 'openTab';
  const focusRef = useReturnFocus(open === true);
  return (
    <Touchable
      ref={(view) => {
        focusRef.current = view;
        tooltip(hint ?? label)(view);
      }}
      aria-label={label}
      aria-expanded={open}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={onPress}
      delayLongPress={LONG_PRESS_MS}
      onLongPress={() => showToast(hint ?? label)}
      className={`shrink grow items-center justify-center ${inCapsule ? 'rounded-full' : 'rounded-2xl'}`}
      style={[ground, minWidth !== undefined && { flexBasis: minWidth, flexShrink: 0 }]}
    >
      <Icon name={icon} size={20} color={ink} />
      <Text variant="badge" color={ink} numberOfLines={1} allowFontScaling={false} style={WORD}>
        {word}
      </Text>
      {badge}
    </Touchable>
  );
}

/** Red for news. With an icon it is amber, for a state that lasts. */
export function Badge({ count, icon, testID }: { count?: number; icon?: IconName; testID?: string }) {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View
      testID={testID}
      className="absolute -top-0.5 left-1/2 ml-1.5 h-[18px] min-w-[18px] flex-row items-center justify-center rounded-full px-1"
      style={{ backgroundColor: icon ? colors.warning : colors.destructiveFill }}
    >
      {icon && <Icon name={icon} size={11} color="background" />}
      {count !== undefined && (
        <Text variant="badge" color={icon ? 'background' : 'onFill'} allowFontScaling={false}>
          {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
        </Text>
      )}
    </View>
  );
}
