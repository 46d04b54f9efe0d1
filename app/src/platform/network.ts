import NetInfo from '@react-native-community/netinfo';

/** Reports whether the device has a network, at once and on each change. Returns a function that stops. */
export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
  // NetInfo's own reachability polling would spend the user's data.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
