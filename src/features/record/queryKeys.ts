export const recordKeys = {
  choices: (userId: string) => ['record', userId, 'choices'] as const,
};
