/** The key of one user's setting. Delete all removes every key that starts with `userKey(userId, '')`. */
export function userKey(userId: string, setting: string): string {
  return `user:${userId}:${setting}`;
}
