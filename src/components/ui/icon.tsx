import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { COLORS, type ColorName } from '@/lib/theme';

interface IconProps {
  /** Import it from `lucide-react-native/icons/NAME`: the package's index would bundle every icon. */
  as: LucideIcon;
  tone?: ColorName;
  size?: number;
}

/** Decoration: the control around it carries the label. */
export function Icon({ as: Glyph, tone = 'ink', size = 20 }: IconProps): ReactElement {
  return <Glyph aria-hidden color={COLORS[tone]} size={size} />;
}
