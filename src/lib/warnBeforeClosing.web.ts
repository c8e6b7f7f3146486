/** Makes the browser ask before its Back, Reload or Close leaves the page, until the returned function is called. */
export function warnBeforeClosing(): () => void {
  const warn = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}
