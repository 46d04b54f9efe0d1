import type { TextInputProps, TextStyle } from 'react-native';

/** Makes a textarea grow with its text. Where there is a mouse, Enter without Shift sends. */
export function getChatInputProps(onSend: () => void): TextInputProps {
  return {
    numberOfLines: 1,
    style: { fieldSizing: 'content' } as TextStyle,
    onKeyPress: (event) => {
      const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing) return;
      if (!matchMedia('(pointer: fine)').matches) return;
      event.preventDefault();
      onSend();
    },
  };
}
