import type { TextInputProps } from 'react-native';

/** On a phone's keyboard Return starts a new line, and the field grows by itself. */
export const typingProps: (send: () => void) => TextInputProps = () => ({});
