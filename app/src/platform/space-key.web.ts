function handleKeyDown(event: KeyboardEvent): void {
  const target = event.target as HTMLElement;
  if (event.key !== ' ' || !target.matches('[role=checkbox], [role=radio], [role=tab]')) return;
  event.preventDefault();
  if (!event.repeat) target.click();
}

/** Makes Space press a checkbox, radio or tab. react-native-web does this for buttons only. */
export function watchSpaceKey(): () => void {
  window.addEventListener('keydown', handleKeyDown);
  return () => window.removeEventListener('keydown', handleKeyDown);
}
