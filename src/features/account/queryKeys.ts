import type { QueryKey } from '@tanstack/react-query';

export const accountKeys = {
  athletesOnPhone: (): QueryKey => ['account', 'athletesOnPhone'],
};
