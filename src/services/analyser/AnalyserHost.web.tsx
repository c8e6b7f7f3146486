import { useEffect } from 'react';
import { loadPageAssets } from './host.web';

/** Fetches the analysis at launch, so that a drill can be measured after the network has gone. */
export function AnalyserHost(): null {
  useEffect(() => {
    loadPageAssets().catch((error) => console.warn('The analysis will be fetched again when needed.', error));
  }, []);
  return null;
}
