import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { Pill } from '../ui/pill';

/** Tells a result measured from video apart from a record that was typed in. */
export function SourceBadge({ source }: { source: 'verified' | 'manual' }): ReactElement {
  return source === 'verified' ? (
    <Pill label="Verified" variant="seal" icon={BadgeCheck} />
  ) : (
    <Pill label="Logged" variant="outline" icon={Pencil} />
  );
}
