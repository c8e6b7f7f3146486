import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useUser } from '@/features/account/hooks/AccountContext';
import { clipKeys } from '../queryKeys';
import type { KeptTotal } from '../store/clipStore';
import { useClips } from './ClipsContext';

export function useKeptTotal(): UseQueryResult<KeptTotal> {
  const clips = useClips();
  const userId = useUser().id;
  return useQuery({
    queryKey: clipKeys.keptTotal(userId),
    queryFn: () => clips.keptTotal(userId),
    // Files can change without a write to the database, so coming back to the screen reads them again.
    enabled: useIsFocused(),
    staleTime: 0,
  });
}
