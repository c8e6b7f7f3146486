import type { ReactElement } from 'react';
import { cn } from '@/lib/cn';
import { today } from '@/lib/calendar';
import type { MomentInputProps } from './momentInputProps';

/** The native picker draws nothing on web. The browser's inputs hold the same formats. */
export function MomentInput({ mode, label, value, invalid, onChange }: MomentInputProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      max={mode === 'date' ? today() : undefined}
      onChange={(event) => onChange(event.target.value)}
      className={cn(
        'min-h-12 w-full min-w-0 rounded-lg border border-solid bg-panel px-3 py-2 font-normal text-[16px] text-ink',
        invalid ? 'border-danger' : 'border-edge',
      )}
    />
  );
}
