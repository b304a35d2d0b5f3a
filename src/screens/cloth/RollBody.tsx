import { observer } from 'mobx-react-lite';
import { useCallback, useMemo, useState } from 'react';
import type { ServedClaim } from '../../data/queries/lines';
import type { PlanRow } from '../../data/queries/plans';
import type { RollRow } from '../../data/queries/rolls';
import type { StatementLine } from '../../data/queries/statement';
import { dayOf, formatDay, formatMoment } from '../../domain/days';
import type { Listing } from '../../stores/listing';
import { memoControl, Segmented, Text } from '../../ui';
import { PagedList } from '../common/Loaded';
import { useLoft } from '../common/loft';
import { PanelList } from '../panels/PanelList';
import { RollFlaws } from './RollFlaws';
import { RollClaims, RollFigures } from './RollOverview';
import { RollPlans } from './RollPlans';
import { BalanceLine, EntryLine } from './Statement';

const VIEWS = ['Statement', 'Panels cut'] as const;

interface RollBodyProps {
  roll: RollRow;
  plans?: readonly PlanRow[];
  statement: Listing<StatementLine, string>;
  onHold: (claim: ServedClaim) => void;
  onOpenLine: (line: StatementLine) => void;
}

const Opening = observer(function Opening({ roll, statement }: Pick<RollBodyProps, 'roll' | 'statement'>) {
  const first = statement.pages.value?.rows.at(-1);
  return first ? (
    <BalanceLine title="Opening length" notes={[formatMoment(roll.createdAt)]} balance={first.before} />
  ) : (
    <Text color="secondary">{`Added on ${formatDay(dayOf(roll.createdAt))}. Nothing has been taken from it.`}</Text>
  );
});

/** All that scrolls on a roll's screen. It stands apart so that opening a sheet does not draw it again. */
export const RollBody = memoControl(function RollBody(props: RollBodyProps) {
  const { roll, plans = [], statement, onHold, onOpenLine } = props;
  const loft = useLoft();
  const [view, setView] = useState<(typeof VIEWS)[number]>('Statement');
  const panels = useMemo(() => loft.listPanels({ cutFromRollId: roll.id }), [loft, roll.id]);
  const renderLine = useCallback(
    (line: StatementLine) => <EntryLine line={line} onOpen={onOpenLine} />,
    [onOpenLine],
  );
  const header = (
    <>
      <RollFigures roll={roll} />
      <RollClaims {...{ roll, plans, onHold }} />
      <RollFlaws roll={roll} />
      <RollPlans plans={plans} />
      <Segmented hideLabel label="History" options={VIEWS} value={view} onChange={setView} />
    </>
  );
  return view === 'Statement' ? (
    <PagedList
      listing={statement}
      header={header}
      renderItem={renderLine}
      empty={() => null}
      end={() => <Opening {...{ roll, statement }} />}
    />
  ) : (
    <PanelList
      listing={panels}
      header={header}
      empty={() => <Text color="secondary">No panels have been cut from this roll.</Text>}
    />
  );
});
