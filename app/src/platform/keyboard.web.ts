import { useEffect, useEffectEvent } from 'react';
import type { View } from 'react-native';
import type { Shortcut } from './keyboard';

export const HAS_SHORTCUTS = true;

/** Shortcuts do nothing in a text field or under a dialog. Escape leaves a text field. */
export function useShortcuts(shortcuts: Shortcut[], isEnabled: boolean): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
    if (!isEnabled || hasModifier || document.querySelector('[aria-modal="true"]')) return;
    const target = event.target as HTMLElement;
    if (target.matches('input, textarea')) {
      if (event.key === 'Escape') target.blur();
      return;
    }
    const shortcut = shortcuts.find(({ key }) => key === event.key.toLowerCase());
    if (!shortcut) return;
    event.preventDefault();
    if (!event.repeat || shortcut.canRepeat) shortcut.onPress();
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    // react-native-web stops the propagation of a text field's key events, so this captures them.
    window.addEventListener('keydown', listener, { capture: true });
    return () => window.removeEventListener('keydown', listener, { capture: true });
  }, []);
}

export function scrollIntoView(view: View | null): void {
  (view as HTMLElement | null)?.scrollIntoView({ block: 'nearest' });
}
