import { KeyboardAvoidingView, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCatchFocus, useTheme } from '@/hooks';
import { useTapGuard } from './use-tap-guard';

/** A screen's main region: the window, less the system's bars, the keyboard and a margin. */
export function SafeFrame({ margin = 0, style, ...rest }: ViewProps & { margin?: number }) {
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const main = useCatchFocus();
  useTapGuard();
  const margins = {
    marginTop: top + margin,
    marginBottom: bottom + margin,
    marginLeft: left + margin,
    marginRight: right + margin,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.background }}>
      <View ref={main} role="main" tabIndex={-1} style={[{ flex: 1 }, margins, style]} {...rest} />
    </KeyboardAvoidingView>
  );
}
