import type { ChangeEvent, ReactElement } from 'react';

import { createInstant, formatLocalDate, formatLocalTime } from '../../server/src/domain/dates';
import type { DateTimePickerProps } from '../../src/platform/services';

function formatDate(instant: Date | undefined): string | undefined {
  return instant && formatLocalDate(instant);
}

/** The browser's own date or time input, in place of a phone's picker. */
export function BrowserPicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, minimumDate, maximumDate, isDark, onChange } = props;
  const date = formatLocalDate(value);
  const time = formatLocalTime(value);

  const handleChange = ({ target }: ChangeEvent<HTMLInputElement>): void => {
    // A half-typed or out-of-range value is one that a phone's picker cannot produce.
    if (!target.validity.valid) return;
    onChange(
      mode === 'date' ? createInstant(target.value, time) : createInstant(date, target.value),
    );
  };

  return (
    <input
      required
      className="browser-picker"
      type={mode}
      aria-label={props.accessibilityLabel}
      defaultValue={mode === 'date' ? date : time}
      min={mode === 'date' ? formatDate(minimumDate) : undefined}
      max={mode === 'date' ? formatDate(maximumDate) : undefined}
      style={{ colorScheme: isDark ? 'dark' : 'light' }}
      onChange={handleChange}
    />
  );
}
