/** A phone gives an app no say in being closed. */
export function useClosingWarning(_unsaved: boolean): void {}
