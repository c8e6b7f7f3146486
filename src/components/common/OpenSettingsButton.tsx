import type { ReactElement } from 'react';
import { showToast } from '@/lib/react/toast';
import { Button } from '../ui/button';

export function OpenSettingsButton({ open }: { open: () => Promise<void> }): ReactElement {
  const openOrExplain = (): Promise<void> =>
    open().catch(() => showToast('Settings could not be opened. Open them from your home screen.', 'error'));
  return <Button role="link" label="Open settings" onPress={openOrExplain} />;
}
