import { groupBy, sortBy } from 'es-toolkit/array';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../domain/lengths';
import { signOf } from '../../domain/plans/cut';
import { tintOf } from '../../files/diagram/drawing';
import type { PlanDiagram } from '../../stores/plans/diagram';
import { Button, Inline, makeStyles, RADIUS, Span, Text } from '../../ui';
import { INKS } from '../../ui/drawings/CutDiagram';
import { useFills } from '../../ui/theme';

/** A longer list is shown on request. */
const MOST_LISTED = 60;

interface PieceListProps {
  diagram: PlanDiagram;
  /** Leaves the pieces out, for a layout whose numbers still change. */
  onlyKey?: boolean;
}

/** The key to a diagram: each job's tint, and which panel each number is. */
export const PieceList = memo(function PieceList({ diagram, onlyKey }: PieceListProps) {
  const [styles, fills] = [useStyles(), useFills()];
  const [showsAll, setShowsAll] = useState(false);
  const { pieces, flaws = [], lengthMm } = diagram;
  const listed = sortBy(pieces, ['number']).slice(0, showsAll || onlyKey ? undefined : MOST_LISTED);
  const jobs = Object.values(groupBy(listed, ({ jobIndex = 0 }) => jobIndex));
  const hasSeveralJobs = pieces.some(({ jobIndex }) => jobIndex);
  return (
    <>
      {flaws.some(({ minX }) => minX < lengthMm) && <Text variant="detail">A crossed box is a flaw.</Text>}
      {jobs.map(
        ([first, ...rest]) =>
          first &&
          (hasSeveralJobs || !onlyKey) && (
            <View key={first.panel.projectId}>
              {hasSeveralJobs && (
                <Inline style={styles.job}>
                  <View style={[styles.swatch, fills[INKS[tintOf(first)]]]} />
                  <Text variant="strong">{first.panel.projectName}</Text>
                </Inline>
              )}
              {!onlyKey && (
                <Text variant="detail">
                  {[first, ...rest].map((piece) => (
                    <Span key={piece.number}>
                      <Span style={styles.number}>{`${piece.number}:`}</Span>
                      {` ${piece.panel.code} ${signOf(piece)}`.replaceAll(' ', '\u00a0') + '\u2003 '}
                    </Span>
                  ))}
                </Text>
              )}
            </View>
          ),
      )}
      {listed.length < pieces.length && (
        <Button
          variant="quiet"
          compact
          label={`List all ${formatCount(pieces.length)} pieces`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
});

const useStyles = makeStyles((colors) => ({
  job: { flexWrap: 'nowrap' },
  swatch: { width: 22, height: 22, borderWidth: 1, borderRadius: RADIUS.tag, borderColor: colors.accent },
  number: { fontWeight: '700', color: colors.text },
}));
