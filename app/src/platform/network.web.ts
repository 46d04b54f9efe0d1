export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
  const reportState = (): void => onChange(navigator.onLine);
  reportState();
  window.addEventListener('online', reportState);
  window.addEventListener('offline', reportState);
  return () => {
    window.removeEventListener('online', reportState);
    window.removeEventListener('offline', reportState);
  };
}
