import { useState } from 'react';
import { NO_MARKS, type MarkDraft } from '../rules/markDraft';

interface Frame {
  facing: 'back' | 'front';
  /** Width over height of the preview. Absent until a camera has started. */
  aspect?: number;
  draft: MarkDraft;
}

export interface Framing extends Frame {
  switchCamera: () => void;
  setAspect: (aspect: number) => void;
  setDraft: (draft: MarkDraft) => void;
}

/** What carries over to a retake. Marks belong to one picture, so another camera or shape clears them. */
export function useFraming(): Framing {
  const [frame, setFrame] = useState<Frame>({ facing: 'back', draft: NO_MARKS });
  return {
    ...frame,
    switchCamera: () =>
      setFrame((now) => ({ ...now, facing: now.facing === 'back' ? 'front' : 'back', draft: NO_MARKS })),
    setAspect: (aspect) =>
      setFrame((now) => (aspect === now.aspect ? now : { ...now, aspect, draft: NO_MARKS })),
    setDraft: (draft) => setFrame((now) => ({ ...now, draft })),
  };
}
