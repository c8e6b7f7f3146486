// Long enough for the page that this one reloads to let go.
const WAIT_MS = 2000;

let claimed = false;

/** Resolves false when another tab is using the database and the clips. The claim lasts as long as the page. */
export async function claimStorage(): Promise<boolean> {
  claimed ||= await new Promise<boolean>((resolve) => {
    navigator.locks
      .request('storage', { signal: AbortSignal.timeout(WAIT_MS) }, () => new Promise(() => resolve(true)))
      .catch(() => resolve(false));
  });
  return claimed;
}
