/** A browser's storage has no backup to opt out of. */
export async function excludeDatabaseFromBackups(): Promise<void> {}
