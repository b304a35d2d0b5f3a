import { maxBy } from 'es-toolkit/array';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useState } from 'react';
import type { PanelToPlan, RollToPlan } from '../../data/queries/plans';
import { splitLabel } from '../../domain/calculators';
import { describeRoll } from '../../domain/cloth';
import { formatNeed, formatStock, excess, type Length } from '../../domain/lengths';
import { inOrderOfChoice, wideEnough } from '../../domain/plans/choices';
import { layingKey, tooWideFor, type PlanOptions } from '../../domain/plans/options';
import { clothAreaOfAll } from '../../domain/shares';
import { countOf, searchKey } from '../../domain/text';
import { Estimates, type Estimate } from '../../stores/plans/estimates';
import { Button, EmptyState, Inline, List, Row, SearchField, Tag, Text, useUnits } from '../../ui';
import { Swatch } from '../../ui/drawings/Swatch';
import { Filters, NoMatches } from '../common/Filters';

const SEARCH_FROM = 8;

interface RollChoicesProps {
  panels: readonly PanelToPlan[];
  rolls: readonly RollToPlan[];
  options: PlanOptions;
  onSplit: (panelId: string, rollId: string) => void;
  /** The roll in use, and what its longer search has reached. */
  current?: { roll: RollToPlan; length?: Length };
  onPick: (roll: RollToPlan) => void;
}

function Verdict({ roll, estimate }: { roll: RollToPlan; estimate?: Estimate }) {
  const { system } = useUnits();
  if (!estimate) return <Tag label="Trying it" />;
  const short = excess(estimate.length, roll.room);
  return (
    <>
      <Text variant="label">{`Takes about ${formatNeed(estimate.length, system)}`}</Text>
      {!short ? (
        <Tag tone="success" label="Fits" />
      ) : estimate.least <= roll.room ? (
        <Tag tone="warning" label="Tight" />
      ) : (
        <Tag tone="danger" label="Too short" />
      )}
    </>
  );
}

const idOf = (roll: RollToPlan) => roll.id;

function NoneWideEnough({ panels, rolls, options, onSplit }: RollChoicesProps) {
  const widest = maxBy(rolls, ({ width }) => width);
  const [panel] = widest ? tooWideFor(panels, widest, options) : [];
  if (!widest || !panel)
    return <EmptyState icon="cloth" title="No roll has cloth on it" message="Add one in the Cloth tab." />;
  const roll = rolls.find(({ id }) => id === panel.rollId) ?? widest;
  return (
    <EmptyState
      icon="cloth"
      title="No roll is wide enough"
      message="Make the panel from narrower cloths seamed together, or add a wider roll in the Cloth tab."
    >
      <Button label={splitLabel(panel)} onPress={() => onSplit(panel.id, roll.id)} />
    </EmptyState>
  );
}

/** The rolls and offcuts that are wide enough. Each shows what the panels would take from it. */
export const RollChoices = observer(function RollChoices(props: RollChoicesProps) {
  const { panels, rolls, options, current, onPick } = props;
  const { system } = useUnits();
  const [search, setSearch] = useState('');
  const wide = useMemo(() => wideEnough(panels, rolls, options), [panels, rolls, options]);
  const estimates = useMemo(() => new Estimates({ panels, options }), [panels, options]);
  const area = useMemo(() => clothAreaOfAll(panels), [panels]);
  useEffect(() => estimates.compare(wide), [estimates, wide]);

  const sought = searchKey(search);
  const rows = wide
    .filter((roll) => roll.searchKey.includes(sought))
    .map((roll) => {
      const likeCurrent = current && layingKey(roll) === layingKey(current.roll);
      const quick = estimates.of(roll);
      const length = likeCurrent ? current.length : undefined;
      const estimate = quick && length ? { ...quick, length } : quick;
      return { ...roll, estimate };
    });
  const ordered = inOrderOfChoice(rows, area, current?.roll);
  const narrow = rolls.length - wide.length;

  return (
    <>
      {wide.length >= SEARCH_FROM && (
        <Filters>
          <SearchField label="Search cloth" value={search} onChange={setSearch} />
        </Filters>
      )}
      <List
        items={ordered}
        keyOf={idOf}
        renderItem={(roll) => (
          <Row
            title={roll.label}
            leading={<Swatch color={roll.color} size={28} />}
            subtitle={describeRoll(roll, system)}
            badge={<Text variant="strong">{`${formatStock(roll.room, system)} free`}</Text>}
            selected={roll.id === current?.roll.id}
            onPress={() => onPick(roll)}
          >
            <Inline>
              <Verdict roll={roll} estimate={roll.estimate} />
              {roll.isOffcut && <Tag label="Offcut" />}
            </Inline>
          </Row>
        )}
        footer={
          narrow > 0 && (
            <Text variant="detail" center>{`${countOf(narrow, 'roll is', 'rolls are')} too narrow`}</Text>
          )
        }
        empty={
          wide.length ? (
            <NoMatches what="rolls" onClear={() => setSearch('')} />
          ) : (
            <NoneWideEnough {...props} />
          )
        }
      />
    </>
  );
});
