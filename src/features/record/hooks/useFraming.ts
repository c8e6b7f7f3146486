import { useState } from 'react';
import type { Marks } from '@/analysis/contract';
import type { RecordState } from '../flow/state';
import { draftOf, NO_MARKS, type MarkDraft } from '../rules/markDraft';
import type { Filming } from './useFilmingChoices';

interface Frame {
  /** Width over height of the preview. Absent until a camera has started. */
  aspect?: number;
  draft: MarkDraft;
}

export interface Framing extends Frame {
  switchCamera: () => void;
  setAspect: (aspect: number) => void;
  setDraft: (draft: MarkDraft) => void;
}

/** What carries over to the next attempt. Marks belong to one picture, so another camera or shape clears them. */
export function useFraming({ facing, choose }: Filming, { setup, stage }: RecordState): Framing {
  const [frame, setFrame] = useState<Frame>({ draft: NO_MARKS });
  const setDraft = (draft: MarkDraft): void => setFrame((now) => ({ ...now, draft }));

  // The phone has not moved, so the next attempt starts from the marks of the measurement that stands.
  const [measuredWith, setMeasuredWith] = useState<Marks>();
  if ('take' in stage && stage.take.marks !== measuredWith) {
    setMeasuredWith(stage.take.marks);
    setDraft(draftOf(setup.drill, stage.take.marks));
  }

  return {
    ...frame,
    switchCamera: () => {
      choose({ facing: facing === 'back' ? 'front' : 'back' });
      setDraft(NO_MARKS);
    },
    setAspect: (aspect) => setFrame((now) => (aspect === now.aspect ? now : { aspect, draft: NO_MARKS })),
    setDraft,
  };
}
