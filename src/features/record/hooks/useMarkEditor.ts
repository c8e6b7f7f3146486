import { useState } from 'react';
import type { DrillCode } from '@/lib/drills';
import type { MarkDraft } from '../rules/markDraft';

/** What the picture and the keys beside it share. */
export interface MarkEditor {
  drill: DrillCode;
  draft: MarkDraft;
  /** Width over height of the picture. */
  aspect: number;
  /** The mark that the arrows move: the last one touched, or -1 before any is placed. */
  selected: number;
  /** Absent while the marks are only shown. */
  change?: (draft: MarkDraft, touched?: number) => void;
}

export function useMarkEditor(
  subject: Pick<MarkEditor, 'drill' | 'draft' | 'aspect'>,
  onChange?: (draft: MarkDraft) => void,
): MarkEditor {
  const [lastTouched, setLastTouched] = useState(Infinity);
  const change = (draft: MarkDraft, touched = lastTouched): void => {
    setLastTouched(touched);
    onChange?.(draft);
  };
  return {
    ...subject,
    selected: Math.min(lastTouched, subject.draft.points.length - 1),
    change: onChange && change,
  };
}
