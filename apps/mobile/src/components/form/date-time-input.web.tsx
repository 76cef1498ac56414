import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { INCOMPLETE, type DateTimeInputProps } from './date-time-props';
import { useInputStyle } from './use-input-style';

/** The inputs speak wall-clock time, with no zone. */
function wallClock(instant: string): string {
  const date = new Date(instant);
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 16);
}

/** Two inputs, which unlike one `datetime-local` can take a row each when the text is large. */
export function DateTimeInput({ label, value, onChange }: DateTimeInputProps) {
  const { t } = useTranslation();
  const box = useInputStyle();
  const day = useRef<HTMLInputElement>(null);
  const time = useRef<HTMLInputElement>(null);

  // Uncontrolled, since writing a value back would reset the part that is being typed.
  useEffect(() => {
    if (value === INCOMPLETE) return;
    const parts = value ? wallClock(value).split('T') : [];
    for (const [index, input] of [day.current, time.current].entries()) {
      if (input && input !== document.activeElement) input.value = parts[index] ?? '';
    }
  }, [value]);

  const report = () => {
    const shown = value && value !== INCOMPLETE ? wallClock(value) : undefined;
    const inputs = [day.current, time.current];
    const parts = inputs.map((input) => input?.value).filter(Boolean);
    if (parts.length === 1 || !inputs.every((input) => input?.validity.valid)) onChange(INCOMPLETE);
    else if (parts.length === 0) onChange('');
    // Passing through must not round off a saved time's seconds.
    else if (parts.join('T') !== shown) onChange(new Date(parts.join('T')).toISOString());
  };
  const style = { ...box, flexGrow: 1, minWidth: 0, appearance: 'none' } as const;
  const both = { onChange: report, onBlur: report, style };

  return (
    <View role="group" aria-label={label} className="flex-1 flex-row flex-wrap gap-2">
      <input ref={day} type="date" aria-label={t('meetingForm.date')} min="2000-01-01" max="2999-12-31" {...both} />
      <input ref={time} type="time" aria-label={t('meetingForm.time')} {...both} />
    </View>
  );
}
