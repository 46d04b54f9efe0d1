import type { View } from 'react-native';

export interface Shortcut {
  /** A lower-case `KeyboardEvent.key` value. */
  key: string;
  /** Holding the key runs the action again. Leave it unset for an action that writes. */
  canRepeat?: boolean;
  onPress: () => void;
}

/** React Native has no hardware keyboard events, so shortcuts exist only in the browser. */
export const HAS_SHORTCUTS: boolean = false;

export const useShortcuts: (shortcuts: Shortcut[], isEnabled: boolean) => void = () => undefined;

/** Scrolls to a view that a shortcut has selected. */
export const scrollIntoView: (view: View | null) => void = () => undefined;
