import type { QueryKey } from '@tanstack/react-query';

export const backupKeys = {
  hasHistory: (userId: string): QueryKey => ['backup', userId, 'hasHistory'],
};
