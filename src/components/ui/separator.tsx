import * as SeparatorPrimitive from '@rn-primitives/separator';
import type { ReactElement } from 'react';

export function Separator(): ReactElement {
  return <SeparatorPrimitive.Root decorative className="h-px bg-line" />;
}
