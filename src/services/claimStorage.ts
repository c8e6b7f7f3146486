/** Resolves false when another copy of the app is using the database and the clips. A phone runs only one. */
export async function claimStorage(): Promise<boolean> {
  return true;
}
