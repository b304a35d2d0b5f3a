import { ScrollView, type ScrollViewProps } from 'react-native';

/** A line of controls that scrolls, and leaves the keyboard up. */
export const Sideways = (props: Pick<ScrollViewProps, 'style' | 'children'>) => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="always"
    showsHorizontalScrollIndicator={false}
    {...props}
  />
);
