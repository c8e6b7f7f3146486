import { createContext } from 'react';
import { useProvided } from '@/lib/useProvided';
import type { ClipStore } from '@/services/clips/clipStore';

export const ClipsContext = createContext<ClipStore | null>(null);

export function useClips(): ClipStore {
  return useProvided(ClipsContext, 'ClipsContext');
}
