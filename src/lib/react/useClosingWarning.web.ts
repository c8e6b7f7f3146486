import { useEffect } from 'react';

/** While something is unsaved, makes the browser ask before its Back, Reload or Close leaves the page. */
export function useClosingWarning(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved) return;
    const warn = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [unsaved]);
}
