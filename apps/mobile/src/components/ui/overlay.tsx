import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion, useTheme } from '@/hooks';
import { TextScaleLimit } from './bar-text';
import { newTitles, Titles } from './titles';
import { ToastHost } from './toast';
import { useTapGuard } from './use-tap-guard';

interface Props {
  visible: boolean;
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** What dialogs and sheets share: a scrim that closes them, as do Escape, Android's Back and VoiceOver's scrub. */
export function Overlay({ visible, label, onClose, children }: Props) {
  const { colors } = useTheme();
  const still = useReducedMotion();
  const [titles] = useState(newTitles);
  useTapGuard(visible);
  return (
    <Modal
      visible={visible}
      aria-label={label}
      onRequestClose={onClose}
      animationType={still ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <Titles value={titles}>
        <KeyboardAvoidingView behavior="padding" style={styles.content} onAccessibilityEscape={onClose}>
          {/* It may have been opened from a bar. */}
          <TextScaleLimit value={undefined}>{children}</TextScaleLimit>
        </KeyboardAvoidingView>
        <ToastHost />
      </Titles>
    </Modal>
  );
}

// react-native-web understands `box-none` only in a style sheet.
const styles = StyleSheet.create({ content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' } });
