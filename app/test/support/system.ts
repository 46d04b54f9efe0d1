import { act } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

function recordListeners(emitter) {
  const listeners = new Set();
  emitter.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return listeners;
}

const appStateListeners = recordListeners(AppState);
const backListeners = recordListeners(BackHandler);

export function setAppState(state) {
  AppState.currentState = state;
  act(() => appStateListeners.forEach((listener) => listener(state)));
}

/** As Android does, calls the newest listener first and stops at one that returns true. */
export function pressSystemBack() {
  act(() => void [...backListeners].reverse().some((listener) => listener()));
}
