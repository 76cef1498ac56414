import { useEffect, useRef } from 'react';
import { useTheme } from '@/hooks';
import { INCOMPLETE, type DateTimeInputProps } from './date-time-props';
import { inputStyle } from './input-style';

/** The input speaks wall-clock time, with no zone. */
function wallClock(instant: string): string {
  const date = new Date(instant);
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 16);
}

export function DateTimeInput({ label, value, onChange }: DateTimeInputProps) {
  const { colors } = useTheme();
  const input = useRef<HTMLInputElement>(null);

  // Uncontrolled, since writing a value back would reset the part that is being typed.
  useEffect(() => {
    const element = input.current;
    if (element && element !== document.activeElement && value !== INCOMPLETE)
      element.value = value && wallClock(value);
  }, [value]);

  const report = ({ currentTarget }: { currentTarget: HTMLInputElement }) => {
    if (!currentTarget.validity.valid) onChange(INCOMPLETE);
    else onChange(currentTarget.value && new Date(currentTarget.value).toISOString());
  };

  return (
    <input
      ref={input}
      type="datetime-local"
      aria-label={label}
      min="2000-01-01T00:00"
      max="2999-12-31T23:59"
      onChange={report}
      onBlur={report}
      style={{ ...inputStyle(colors), flex: 1, minWidth: 0, appearance: 'none' }}
    />
  );
}
