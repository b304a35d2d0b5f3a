import type { CSSProperties } from 'react';
import type { DayInputProps } from './DayInput';

const STYLE: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: 52,
  padding: '0 12px',
  border: 0,
  borderRadius: 10,
  background: 'none',
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};

export const DayInput = ({ label, value, onChange, scheme, textStyle }: DayInputProps) => (
  <input
    type="date"
    aria-label={label}
    max="9999-12-31"
    value={value ?? ''}
    onChange={(event) => onChange(event.target.value || null)}
    style={{ ...STYLE, colorScheme: scheme, color: String(textStyle.color), fontSize: textStyle.fontSize }}
  />
);
