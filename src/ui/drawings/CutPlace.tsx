import { useMemo, useState } from 'react';
import type { Cut } from '../../domain/plans/cut';
import { drawAround } from '../../files/diagram/views';
import { useLettering } from './CutDiagram';
import { FittedPicture } from './FittedPicture';

interface CutPlaceProps {
  /** For screen readers. */
  name: string;
  cut: Cut;
  inHand: NonNullable<Cut['inHand']>;
  maxHeight: number;
}

/** The stretch of a layout that holds one piece, with that piece picked out. */
export function CutPlace({ name, cut, inHand, maxHeight }: CutPlaceProps) {
  const [width, setWidth] = useState(0);
  const lettering = useLettering(width);
  const drawing = useMemo(
    () => (width ? drawAround({ ...cut, inHand }, { width, height: maxHeight }, lettering) : null),
    [cut, inHand, width, maxHeight, lettering],
  );
  return <FittedPicture {...{ name, drawing, maxHeight, setWidth }} />;
}
