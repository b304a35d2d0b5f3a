import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, type TextStyle } from 'react-native';
import { dayOf, startOf } from '../domain/days';
import type { Day } from '../domain/records';

export interface DayInputProps {
  label: string;
  value: Day | null;
  onChange: (day: Day | null) => void;
  scheme: 'light' | 'dark';
  /** For the browser's own input. */
  textStyle: TextStyle;
  /** The control that opens the phone's calendar. */
  renderOpener: (open: () => void) => ReactNode;
  /** iOS has a calendar but no dialog to put it in. */
  renderSheet: (calendar: ReactNode, accept: () => void, close: () => void) => ReactNode;
}

export function DayInput({ value, onChange, scheme, renderOpener, renderSheet }: DayInputProps) {
  const [shown, setShown] = useState<Date | null>(null);
  const close = () => setShown(null);

  function choose(date: Date) {
    close();
    onChange(dayOf(date));
  }

  function open() {
    const date = value ? startOf(value) : new Date();
    Keyboard.dismiss();
    if (Platform.OS === 'ios') setShown(date);
    else DateTimePickerAndroid.open({ mode: 'date', value: date, onValueChange: (_, day) => choose(day) });
  }

  return (
    <>
      {renderOpener(open)}
      {shown &&
        renderSheet(
          <DateTimePicker
            mode="date"
            display="inline"
            themeVariant={scheme}
            value={shown}
            onValueChange={(_, day) => setShown(day)}
          />,
          () => choose(shown),
          close,
        )}
    </>
  );
}
