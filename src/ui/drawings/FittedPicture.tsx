import type { Dispatch, SetStateAction } from 'react';
import { View } from 'react-native';
import type { Drawing } from '../../files/diagram/drawing';
import { CutPicture } from './CutDiagram';

interface FittedPictureProps {
  /** For screen readers. */
  name: string;
  /** Null until the width is known. */
  drawing: Drawing | null;
  maxHeight: number;
  setWidth: Dispatch<SetStateAction<number>>;
}

/** Measures its parent's width, and shows the drawing that is made for it. */
export const FittedPicture = ({ name, drawing, maxHeight, setWidth }: FittedPictureProps) => (
  <View
    accessible
    role="img"
    aria-label={name}
    style={{ height: drawing?.height ?? maxHeight }}
    onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}
  >
    {drawing && <CutPicture drawing={drawing} />}
  </View>
);
