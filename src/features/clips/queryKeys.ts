import type { QueryKey } from '@tanstack/react-query';

export const clipKeys = {
  keptTotal: (userId: string): QueryKey => ['clips', userId, 'keptTotal'],
};
