import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useDatabase } from '@/db/DatabaseContext';
import { accountKeys } from '../queryKeys';
import { listAthletes, type AthleteOnPhone } from '../repositories/athletesOnPhone';
import { useAccount } from './AccountContext';

export function useAthletesOnPhone(): UseQueryResult<AthleteOnPhone[]> {
  const db = useDatabase();
  return useQuery({ queryKey: accountKeys.athletesOnPhone(), queryFn: () => listAthletes(db) });
}

/** Takes the `authSubject` of an athlete who is signed out. */
export function useAthleteRemoval(): UseMutationResult<void, Error, string> {
  const { flow } = useAccount();
  return useMutation({
    mutationFn: (authSubject) => flow.deletions.removeSignedOut(authSubject),
    meta: { failure: 'That data could not be removed. Try again.' },
  });
}
