import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import type { RollRow } from '../../data/queries/rolls';
import { cutLength, cutWidth, fitsAcross } from '../../domain/calculators';
import { clothKey, mixedLots } from '../../domain/cloth';
import { fits, minus, span } from '../../domain/lengths';
import type { PanelSize } from '../../domain/records';
import { remainingOn } from '../../domain/stock';
import { Button, EmptyState, SearchField, Section, Sheet, Tag, useUnits } from '../../ui';
import { Filters, isFiltering, NoMatches } from './Filters';
import { PagedList } from './Loaded';
import { useLive, useLoft } from './loft';
import { RollItem } from './RollItem';

interface RollPickerProps {
  selectedId?: string | null;
  /** The sheet closes itself first. */
  onPick: (roll: RollRow) => void;
  /** Offers "No roll". */
  onNone?: () => void;
  onClose: () => void;
  /** The panel that has to fit across; of several, the widest. */
  panel?: PanelSize;
  /** Offcuts are suggested only for a lone panel. */
  several?: boolean;
  /** The job, whose dye lots should not be mixed. */
  projectId?: string | null;
}

const MOST_OFFCUTS = 3;

const Offcuts = observer(function Offcuts({
  panel,
  pick,
}: {
  panel: PanelSize;
  pick: (roll: RollRow) => void;
}) {
  const { system } = useUnits();
  const near = useLive('offcutsNear', cutWidth(panel).mm, cutLength(panel).mm).value ?? [];
  const fitting = near.filter(
    (offcut) =>
      fitsAcross(panel, offcut.widthMm, system) &&
      fits(cutLength(panel), minus(remainingOn(offcut), span(offcut.reservedMm)), system),
  );
  if (!fitting.length) return null;
  return (
    <>
      <Section title="Offcuts that fit">
        {fitting.slice(0, MOST_OFFCUTS).map((offcut) => (
          <RollItem key={offcut.id} roll={offcut} onPress={pick} />
        ))}
      </Section>
      <Section title="All cloth" />
    </>
  );
});

export const RollPicker = observer(function RollPicker(props: RollPickerProps) {
  const { selectedId, onPick, onNone, onClose, panel, several, projectId } = props;
  const loft = useLoft();
  const { system } = useUnits();
  const [listing] = useState(() => loft.listRolls());
  const lots = useLive('lotsOf', projectId ?? '').value ?? [];

  function pick(roll: RollRow) {
    onClose();
    onPick(roll);
  }

  function renderRoll(roll: RollRow) {
    const own = { clothKey: clothKey(roll), dyeLot: roll.dyeLot ?? '' };
    const sameCloth = lots.filter((lot) => lot.clothKey === own.clothKey);
    const otherLot = own.dyeLot !== '' && mixedLots([...sameCloth, own]).length > 0;
    const wideEnough = panel && fitsAcross(panel, roll.widthMm, system);
    return (
      <RollItem roll={roll} selected={roll.id === selectedId} onPress={pick}>
        {panel && (
          <Tag tone={wideEnough ? 'success' : 'danger'} label={wideEnough ? 'Wide enough' : 'Too narrow'} />
        )}
        {otherLot && <Tag tone="warning" label="Other dye lot" />}
      </RollItem>
    );
  }

  const none = onNone && (
    <Button
      variant="secondary"
      label="No roll"
      onPress={() => {
        onClose();
        onNone();
      }}
    />
  );
  return (
    <Sheet title="Choose a roll" scroll={false} onClose={onClose} footer={none}>
      <Filters>
        <SearchField label="Search cloth" value={listing.filter.search ?? ''} onChange={listing.search} />
      </Filters>
      <PagedList
        listing={listing}
        header={panel && !several && !isFiltering(listing.filter) && <Offcuts panel={panel} pick={pick} />}
        renderItem={renderRoll}
        empty={(filter) =>
          isFiltering(filter) ? (
            <NoMatches what="rolls" onClear={() => listing.show({})} />
          ) : (
            <EmptyState icon="cloth" title="No rolls yet" message="Add one in the Cloth tab." />
          )
        }
      />
    </Sheet>
  );
});
