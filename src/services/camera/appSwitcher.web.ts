/** A page has no say in its tab's thumbnail, beyond what it draws while hidden. */
export function hideFromAppSwitcher(): () => void {
  return () => undefined;
}
