import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MarkedSide, MarkingOut, Place, Reading } from '../../domain/marking';
import { describeDatum } from '../../domain/marking/datum';
import { describeCut, type StraightCut } from '../../domain/marking/straightCuts';
import { makeStyles, SPACE, Text, useUnits } from '../../ui';

/** A fraction is set smaller than its inches, so that two figures fit across a phone. */
function Figure({ figure, way }: Reading) {
  const styles = useStyles();
  const [whole, fraction] = figure.split(' ');
  return (
    <View style={styles.figure}>
      <Text variant="reading">{whole}</Text>
      {fraction && <Text variant="fraction">{fraction}</Text>}
      {way && (
        <Text variant="fraction" color="accent">
          {way}
        </Text>
      )}
    </View>
  );
}

const spoken = ({ figure, way }: Reading) => (way ? `${figure} ${way}` : figure);

function Line({ name, children }: { name: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={name} style={styles.line}>
      {children}
    </View>
  );
}

function Heads({ lettered, titles }: { lettered?: boolean; titles: string[] }) {
  const styles = useStyles();
  return (
    <View style={styles.cells}>
      {lettered && <View style={styles.letter} />}
      {titles.map((title) => (
        <Text key={title} variant="detail" fixed style={styles.head}>
          {title}
        </Text>
      ))}
    </View>
  );
}

function PlaceLine({ name, what, along, across }: Place) {
  const styles = useStyles();
  return (
    <Line name={`${what ? `${name} ${what}` : name}: ${spoken(along)} along, ${spoken(across)} across`}>
      {what && <Text variant="detail">{what}</Text>}
      <View style={styles.cells}>
        <Text variant={name.length > 1 ? 'label' : 'title'} fixed color="accent" style={styles.letter}>
          {name}
        </Text>
        <Figure {...along} />
        <Figure {...across} />
      </View>
    </Line>
  );
}

function ChordLine({ name, length, note }: { name: string; length: string; note: string }) {
  const styles = useStyles();
  return (
    <Line name={`${name}: ${length}${note && `. ${note}`}`}>
      <View style={styles.cells}>
        <Text variant="title" color="accent">
          {name}
        </Text>
        <Figure figure={length} />
      </View>
      {note ? <Text variant="strong">{note}</Text> : null}
    </Line>
  );
}

function Side({ name, length, sewing, offsets }: MarkedSide) {
  const styles = useStyles();
  const [from] = name.split('–');
  return (
    <>
      <ChordLine name={name} length={length} note={sewing} />
      {offsets.length > 0 && (
        <View style={styles.offsets}>
          <Heads titles={[`From ${from}`, 'Offset']} />
          {offsets.map(({ station, offset }) => (
            <Line key={station} name={`${station} from ${from}: ${spoken(offset)}`}>
              <View style={styles.cells}>
                <Figure figure={station} />
                <Figure {...offset} />
              </View>
            </Line>
          ))}
        </View>
      )}
    </>
  );
}

function Part({ title, hint, children }: { title: string; hint?: string | false; children: ReactNode }) {
  return (
    <View>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {hint && <Text variant="detail">{hint}</Text>}
      {children}
    </View>
  );
}

/** The straight cuts that free a piece. */
export function CutsInOrder({ cuts }: { cuts: readonly StraightCut[] }) {
  const { system } = useUnits();
  return (
    <Part title="Cuts, in order" hint={!cuts.length && 'None: the earlier cuts have left it loose.'}>
      {cuts.map((cut, index) => {
        const { way, figure, from } = describeCut(cut, system);
        return <ChordLine key={index} name={`${index + 1}. ${way}`} length={figure} note={from} />;
      })}
    </Part>
  );
}

interface MarkingFiguresProps {
  marking: MarkingOut;
  /** For a rectangle that straight cuts have made already. */
  onlyChecks?: boolean;
}

/** A piece's figures in the order in which they are marked, large enough to read across a table. */
export function MarkingFigures({ marking, onlyChecks }: MarkingFiguresProps) {
  const { datum, corners, sides, marks, diagonal } = marking;
  const heads = <Heads lettered titles={['Along', 'From near edge']} />;
  const isCurved = sides.some(({ offsets }) => offsets.length);
  return (
    <>
      {!onlyChecks && (
        <Part
          title={`From ${describeDatum(datum)}`}
          hint={!!datum.after && 'Square a line across there: that is 0.'}
        >
          {heads}
          {corners.map((place) => (
            <PlaceLine key={place.name} {...place} />
          ))}
        </Part>
      )}
      {diagonal && (
        <Part title="Check the diagonal">
          <ChordLine {...diagonal} note="" />
        </Part>
      )}
      <Part
        title="Sides"
        hint={isCurved && 'Offsets are square to the tape: a round outwards, a hollow inwards.'}
      >
        {sides.map((side) => (
          <Side key={side.name} {...side} />
        ))}
      </Part>
      {marks.length > 0 && (
        <Part title="Marks">
          {heads}
          {marks.map((place) => (
            <PlaceLine key={place.name} {...place} />
          ))}
        </Part>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { borderTopWidth: 1, borderColor: colors.line, paddingVertical: 2 },
  cells: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  letter: { width: 36 },
  head: { flex: 1, textAlign: 'right' },
  figure: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
  offsets: { marginBottom: SPACE.md, paddingLeft: SPACE.sm, borderLeftWidth: 3, borderColor: colors.accent },
}));
