import { View } from 'react-native';
import { swatchOf } from '../../domain/swatch';
import { makeStyles } from '../theme';

interface SwatchProps {
  /** A roll's colour, as it was typed. */
  color: string | null | undefined;
  size?: number;
}

/** A snip of the cloth, or nothing if its colour is not known. The words beside it name the colour. */
export function Swatch({ color, size = 20 }: SwatchProps) {
  const styles = useStyles();
  const backgroundColor = swatchOf(color);
  return backgroundColor && <View style={[styles.swatch, { width: size, height: size, backgroundColor }]} />;
}

// The edge shows white cloth on a light page, and navy on a dark one.
const useStyles = makeStyles((colors) => ({
  swatch: { borderWidth: 1, borderColor: colors.edge, borderRadius: 4 },
}));
