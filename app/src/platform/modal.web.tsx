import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Modal as WebModal } from 'react-native';
import type { ModalProps } from './modal';

// TypeScript's DOM types lack this API, which Chrome added in version 126.
const { CloseWatcher } = window as {
  CloseWatcher?: new () => { onclose: () => void; destroy: () => void };
};

/** A modal that closes as this one opens returns the focus to its trigger, after `autoFocus` has run. */
function useRetainAutoFocus(): void {
  const inputRef = useRef<HTMLElement>(null);
  useLayoutEffect(() => {
    inputRef.current = document.querySelector('[aria-modal] input:focus');
  }, []);
  useEffect(() => inputRef.current?.focus(), []);
}

/** With a CloseWatcher, Android's Back and Escape close the top modal and leave the history alone. */
export function Modal({ isCovered, onRequestClose, ...props }: ModalProps): ReactNode {
  const requestClose = useEffectEvent(onRequestClose);
  useRetainAutoFocus();

  useEffect(() => {
    if (!CloseWatcher) return;
    const watcher = new CloseWatcher();
    watcher.onclose = () => requestClose();
    return () => watcher.destroy();
  }, []);

  return (
    <WebModal
      aria-hidden={isCovered}
      // react-native-web also listens for Escape, so one key press would close two modals.
      onRequestClose={CloseWatcher ? undefined : onRequestClose}
      {...props}
    />
  );
}
