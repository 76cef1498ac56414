import type { TextInputProps, TextStyle } from 'react-native';

/** Safari ends a composition before the Enter that confirms it, and only this key code tells. */
const INPUT_METHOD_KEY = 229;

/** Enter sends, and Shift+Enter starts a new line. The field grows with its text. */
export const typingProps = (send: () => void): TextInputProps => ({
  enterKeyHint: 'send',
  numberOfLines: 1,
  style: { fieldSizing: 'content' } as TextStyle,
  onKeyPress(event) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as Record<string, unknown> & { key: string };
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === INPUT_METHOD_KEY) return;
    event.preventDefault();
    send();
  },
});
