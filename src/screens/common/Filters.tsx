import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, FixedContext, SPACE } from '../../ui';

const STYLE = { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm };

/** Stays in place above a list. */
export const Filters = ({ children }: { children: ReactNode }) => (
  <View style={STYLE}>
    <FixedContext value>{children}</FixedContext>
  </View>
);

export const NoMatches = ({ what, onClear }: { what: string; onClear: () => void }) => (
  <EmptyState icon="search" title={`No matching ${what}`}>
    <Button variant="secondary" label="Clear filters" onPress={onClear} />
  </EmptyState>
);

export const isFiltering = (filter: object) =>
  Object.values(filter).some((value) => (typeof value === 'string' ? value.trim() : value));

/** A filter's choices, led by the one that turns it off. */
export const withAll = <Value extends string>(values: readonly Value[]) => [
  { label: 'All', value: undefined },
  ...values.map((value) => ({ label: value, value })),
];

/** A filter that came from the dashboard, and has no control of its own here. */
export const ActiveFilter = ({ label, onClear }: { label: string; onClear: () => void }) => (
  <Button variant="secondary" compact icon="close" label={label} name={`${label}, clear`} onPress={onClear} />
);
