import { lazy, Suspense, useState, type ReactNode } from 'react';
import { Keyboard, Platform, type TextStyle } from 'react-native';
import { dayOf, startOf } from '../domain/days';
import type { Day } from '../domain/records';

/** Loaded on first use, since importing it wakes its native modules. */
const loadPicker = () => import('@react-native-community/datetimepicker');

const Calendar = lazy(loadPicker);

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

  async function open() {
    const date = value ? startOf(value) : new Date();
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setShown(date);
    const { DateTimePickerAndroid } = await loadPicker();
    DateTimePickerAndroid.open({ mode: 'date', value: date, onValueChange: (_, day) => choose(day) });
  }

  return (
    <>
      {renderOpener(() => void open())}
      {shown &&
        renderSheet(
          <Suspense>
            <Calendar
              mode="date"
              display="inline"
              themeVariant={scheme}
              value={shown}
              onValueChange={(_, day) => setShown(day)}
            />
          </Suspense>,
          () => choose(shown),
          close,
        )}
    </>
  );
}
