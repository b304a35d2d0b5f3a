import type { PlanRow } from '../../data/queries/plans';
import { formatNeed } from '../../domain/lengths';
import { isOpen } from '../../domain/plans/pieces';
import { countOf } from '../../domain/text';
import { Row, Tag, useUnits } from '../../ui';
import { useGo } from '../routes';

const STATE_WORDS = { waiting: null, started: 'Part-cut', cut: 'Cut', dropped: 'Dropped' };

/** A plan in a list, under its length and `name`. */
export function PlanListRow({ plan, name }: { plan: PlanRow; name: string }) {
  const { id, state, stale, length, charged, pieceCount, piecesLeft } = plan;
  const go = useGo();
  const { system } = useUnits();
  const word = STATE_WORDS[state];
  return (
    <Row
      title={`${formatNeed(isOpen(plan) ? length : charged, system)} ${name}`}
      subtitle={`${countOf(pieceCount, 'panel')}${state === 'started' ? `, ${piecesLeft} to cut` : ''}`}
      badge={stale ? <Tag tone="warning" label="Out of date" /> : word && <Tag label={word} />}
      chevron
      onPress={() => go.navigate('Plan', { id })}
    />
  );
}
