export interface PickedFile {
  size: number;
  text: () => Promise<string>;
}

/** Files that leave or enter the app. Sharing takes text and never a path, so no clip can go this way. */
export interface TextFiles {
  /** Opens the share sheet, or downloads in a browser. */
  share(name: string, text: string): Promise<void>;
  /** The file can be read only until `read` ends. Resolves with null when none was chosen. */
  pick<Result>(read: (file: PickedFile) => Promise<Result>): Promise<Result | null>;
  /** For launch: deletes the copies that a crash left. It never throws. */
  deleteLeftovers(): void;
}
