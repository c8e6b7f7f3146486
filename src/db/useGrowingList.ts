import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

const FIRST_PAGE = 30;

export interface GrowingList<Row> {
  query: UseQueryResult<Row[]>;
  readMore: () => void;
}

/**
 * The first rows of a list, and more on request. It is one query from the top, since an infinite query would
 * read its pages one by one after every write. Doubling keeps the total work in step with the list's length.
 */
export function useGrowingList<Row>(
  key: QueryKey,
  read: (limit: number) => Promise<Row[]>,
): GrowingList<Row> {
  const [limit, setLimit] = useState(FIRST_PAGE);
  const query = useQuery({
    queryKey: [...key, limit],
    queryFn: () => read(limit),
    placeholderData: keepPreviousData,
  });
  return { query, readMore: () => query.data?.length === limit && setLimit(limit * 2) };
}
