/** What `MomentInput` and its web twin both take. */
export interface MomentInputProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD, HH:mm, or blank. */
  value: string;
  /** Where a phone's picker opens while the value is blank. Now, by default. */
  startAt?: string;
  invalid: boolean;
  onChange: (value: string) => void;
}
