import { useState } from 'react';
import { describeSize } from '../../../domain/calculators';
import { mm } from '../../../domain/lengths';
import { joined } from '../../../domain/text';
import type { Doubt, Figure } from '../../../files/designs';
import { boundsOf } from '../../../geometry';
import { Button, List, Row, Sheet, Text, useUnits } from '../../../ui';
import type { OutlinesProps } from './DrawingPicture';

const DOUBTS: Record<Doubt, string> = {
  border: 'Round other outlines',
  divided: 'Has lines right across it',
  gap: 'Not closed',
};

const remarkOn = ({ doubt, asMark }: Figure) =>
  doubt ? DOUBTS[doubt.kind] : asMark?.kind === 'seam line' && 'Seam line';

function Ticks({ selection, panels, onToggle }: OutlinesProps) {
  const { system } = useUnits();
  const taken = new Set(selection.panels);
  return (
    <List
      items={selection.candidates.map((figure, index) => ({ figure, number: index + 1 }))}
      keyOf={({ number }) => String(number)}
      renderItem={({ figure, number }) => {
        const { minX, minY, maxX, maxY } = boundsOf(figure.outline);
        const size = describeSize({ width: mm(maxY - minY), length: mm(maxX - minX), shape: null }, system);
        const fault = panels?.faults.get(figure);
        return (
          <Row
            title={panels?.codes.get(figure) ?? (figure.code || figure.names?.[0] || `Outline ${number}`)}
            subtitle={joined([size, remarkOn(figure)])}
            checked={taken.has(figure)}
            onPress={() => onToggle(figure)}
          >
            {fault && (
              <Text variant="label" color="danger">
                {fault.message}
              </Text>
            )}
          </Row>
        );
      }}
    />
  );
}

/** Does what a tap on the picture does, for outlines that are too small to hit and for screen readers. */
export function OutlineList(props: OutlinesProps) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button variant="quiet" compact icon="panels" label="List the outlines" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet
          title="Outlines"
          scroll={false}
          onClose={close}
          footer={<Button label="Done" onPress={close} />}
        >
          <Ticks {...props} />
        </Sheet>
      )}
    </>
  );
}
