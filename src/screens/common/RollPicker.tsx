import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import type { RollRow } from '../../data/queries/rolls';
import { cutLength, cutWidth, fitsAcross } from '../../domain/calculators';
import { clothKey, isOtherLot } from '../../domain/cloth';
import type { PanelSize } from '../../domain/records';
import { Button, EmptyState, memoControl, Rows, SearchField, Section, Sheet, Tag } from '../../ui';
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

function fitOf(panel: PanelSize, roll: RollRow) {
  if (!fitsAcross(panel, roll.width)) return 'Too narrow';
  return cutLength(panel) > roll.remainingLength ? 'Too short' : 'Wide enough';
}

interface RollChoiceProps {
  roll: RollRow;
  selected: boolean;
  fit?: ReturnType<typeof fitOf>;
  otherLot: boolean;
  onPress: (roll: RollRow) => void;
}

const RollChoice = memoControl(function RollChoice({ fit, otherLot, ...item }: RollChoiceProps) {
  return (
    <RollItem {...item}>
      {(fit || otherLot) && (
        <>
          {fit && <Tag tone={fit === 'Wide enough' ? 'success' : 'danger'} label={fit} />}
          {otherLot && <Tag tone="warning" label="Other dye lot" />}
        </>
      )}
    </RollItem>
  );
});

const Offcuts = observer(function Offcuts({
  panel,
  pick,
}: {
  panel: PanelSize;
  pick: (roll: RollRow) => void;
}) {
  const fitting = useLive('offcutsHolding', cutWidth(panel), cutLength(panel)).value ?? [];
  if (!fitting.length) return null;
  return (
    <>
      <Section title="Offcuts that fit">
        <Rows>
          {' '}
          {fitting.map((offcut) => (
            <RollItem key={offcut.id} roll={offcut} onPress={pick} />
          ))}
        </Rows>
      </Section>
      <Section title="All cloth" />
    </>
  );
});

export const RollPicker = observer(function RollPicker(props: RollPickerProps) {
  const { selectedId, onPick, onNone, onClose, panel, several, projectId } = props;
  const loft = useLoft();
  const [listing] = useState(() => loft.listRolls());
  const lots = useLive('lotsOf', projectId ?? '').value ?? [];

  function pick(roll: RollRow) {
    onClose();
    onPick(roll);
  }

  function renderRoll(roll: RollRow) {
    const otherLot = !!roll.dyeLot && isOtherLot({ clothKey: clothKey(roll), dyeLot: roll.dyeLot }, lots);
    const fit = panel && fitOf(panel, roll);
    return <RollChoice {...{ roll, fit, otherLot }} selected={roll.id === selectedId} onPress={pick} />;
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
