/** The value of a date and time that was only partly typed. */
export const INCOMPLETE = 'incomplete';

export interface DateTimeInputProps {
  label: string;
  /** An ISO instant, `INCOMPLETE`, or empty. */
  value: string;
  onChange: (value: string) => void;
}
