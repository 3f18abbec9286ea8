import { useEffect } from 'react';

import type { DateTimePicker, DateTimePickerProps } from '../../src/platform/services';

export interface DateTimePickerStandIn extends DateTimePicker {
  /** Confirms `value` in the open picker. Throws if none is open. */
  selectValue(value: Date): void;
}

/** A picker that renders nothing and is operated through its methods. */
export function createDateTimePickerStandIn(): DateTimePickerStandIn {
  let openPicker: DateTimePickerProps | null = null;

  function Picker(props: DateTimePickerProps): null {
    useEffect(() => {
      openPicker = props;
      return () => {
        openPicker = null;
      };
    }, [props]);
    return null;
  }

  function selectValue(value: Date): void {
    if (!openPicker) throw new Error('No date or time picker is open');
    openPicker.onChange(value);
  }

  return { presentation: 'dialog', Picker, selectValue };
}
