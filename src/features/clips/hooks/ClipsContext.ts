import { createContext } from 'react';
import { useProvided } from '@/lib/react/useProvided';
import type { ClipStore } from '../store/clipStore';

export const ClipsContext = createContext<ClipStore | null>(null);

export function useClips(): ClipStore {
  return useProvided(ClipsContext, 'ClipsContext');
}
