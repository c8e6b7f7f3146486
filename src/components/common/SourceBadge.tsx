import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { Badge } from '../ui/badge';

/** Tells a result measured from video apart from a record that was typed in. */
export function SourceBadge({ source }: { source: 'verified' | 'manual' }): ReactElement {
  return source === 'verified' ? (
    <Badge label="Verified" variant="solid" icon={Check} />
  ) : (
    <Badge label="Logged" variant="outline" icon={Pencil} />
  );
}
