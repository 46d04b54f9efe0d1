import type { TextInputProps } from 'react-native';

/** A phone needs no extra props: Return adds a line, and a multiline input grows by itself. */
export const getChatInputProps: (onSend: () => void) => TextInputProps = () => ({});
