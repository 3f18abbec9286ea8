import { useEffect } from 'react';

import type { DateTimePicker, DateTimePickerProps } from '../../src/platform/services';

export interface DateTimePickerStandIn extends DateTimePicker {
  /** The props of the open picker. Throws if none is open, as do the other two methods. */
  getOpenPicker(): DateTimePickerProps;
  selectValue(value: Date): void;
  dismissPicker(): void;
}

/** A picker that renders nothing and is operated through its methods. */
export function createDateTimePickerStandIn(
  presentation: DateTimePicker['presentation'] = 'dialog',
): DateTimePickerStandIn {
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

  function getOpenPicker(): DateTimePickerProps {
    if (!openPicker) throw new Error('No date or time picker is open');
    return openPicker;
  }

  return {
    presentation,
    Picker,
    getOpenPicker,
    selectValue: (value) => getOpenPicker().onChange(value),
    dismissPicker: () => getOpenPicker().onDismiss(),
  };
}
