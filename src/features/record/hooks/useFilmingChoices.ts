import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useUser } from '@/features/account/hooks/AccountContext';
import { recordKeys } from '../queryKeys';
import { loadFilmingChoices, saveFilmingChoices } from '../repositories/filmingSetting';
import { USUAL_CHOICES, type FilmingChoices } from '../rules/filmingChoices';

export interface Filming extends FilmingChoices {
  choose(changes: Partial<FilmingChoices>): void;
  /** Set while the latest choice holds but could not be stored. */
  problem?: string;
}

const NOT_REMEMBERED = 'That choice could not be saved for next time.';

/** Undefined until the choices have been read. Unreadable ones never stand in the way of filming. */
export function useFilmingChoices(): Filming | undefined {
  const userId = useUser().id;
  const client = useQueryClient();
  const queryKey = recordKeys.choices(userId);
  const { data: choices } = useQuery({
    queryKey,
    // Each write to the database runs this again, and must not undo a choice that could not be stored.
    queryFn: () =>
      client.getQueryData<FilmingChoices>(queryKey) ?? loadFilmingChoices(userId).catch(() => USUAL_CHOICES),
  });
  const saving = useMutation({
    mutationFn: (chosen: FilmingChoices) => saveFilmingChoices(userId, chosen),
    // A toast would cover the camera's picture.
    meta: { failure: null },
  });
  if (!choices) return undefined;
  const choose = (changes: Partial<FilmingChoices>): void => {
    const chosen = { ...choices, ...changes };
    client.setQueryData(queryKey, chosen);
    saving.mutate(chosen);
  };
  return { ...choices, choose, problem: saving.isError ? NOT_REMEMBERED : undefined };
}
