import { View } from 'react-native';
import { memoControl, SPACE, Swatch } from '../../ui';
import { Input, type TextFieldProps } from '../../ui/fields/TextField';

const AFTER = { paddingRight: SPACE.md };

/** Shows the swatch as the colour is typed. */
export const ColorField = memoControl((props: TextFieldProps) => (
  <Input
    {...props}
    after={
      <View style={AFTER}>
        <Swatch color={props.value} />
      </View>
    }
  />
));
