import { useState, type ReactNode } from 'react';
import { formatSize, lengthOf, readEntry, toMm } from '../../domain/lengths';
import { countOf } from '../../domain/text';
import type { Label } from '../../files/labels/label';
import { LABEL_SHEETS } from '../../files/labels/stock';
import type { Paper } from '../../files/paper';
import { FULL_SIZE, MOST_TILES, tilesOf } from '../../files/plots/pages';
import type { PlotLayout } from '../../files/plots/plot';
import { printLabels } from '../../stores/output/labels';
import { sharePlot, sharePlotPdf } from '../../stores/output/plots';
import {
  Banner,
  Button,
  ChoiceChips,
  LengthField,
  NumberField,
  Segmented,
  Sheet,
  Text,
  useUnits,
} from '../../ui';
import { ExportButton } from '../common/ExportButton';
import { useLoft } from '../common/loft';
import type { LongWork } from '../common/useProgress';

const FORMATS = { DXF: 'dxf', 'HP-GL': 'plt', SVG: 'svg' } as const;

const ABOUT = {
  DXF: 'For CAD and cutting tables, at true size in millimetres. Cuts, seams, marks and text have a layer each.',
  'HP-GL': 'For a plotter, at true size. Pen 1 writes, 2 marks, 3 draws the seams and 4 cuts.',
  SVG: 'For a projector or a laser cutter, at true size.',
  PDF: 'For a projector or a wide printer, at true size. Measure its scale square before you cut.',
  'Tiled PDF': 'A paper pattern to tape together. Print it at 100%, and measure its scale bar.',
  Labels: 'Job, code, grain and neighbours, with a QR code that opens the panel.',
  Tag: 'The roll’s cloth, lot and shelf, with a QR code that opens it.',
  'Job ticket': 'One page with the job’s drawing, measurements, cloth and panels.',
};

type Kind = keyof typeof ABOUT;

const SHORTEST_TABLE = { metric: lengthOf(50, 'cm'), imperial: lengthOf(20, 'in') };
const PLAIN = 'Plain paper';

interface OutputSheetProps {
  title: string;
  /** What its files are called. */
  name: string;
  kinds: readonly [Kind, ...Kind[]];
  layout?: PlotLayout & { note?: string };
  labels: () => Label[] | Promise<Label[]>;
  ticket?: LongWork;
  onClose: () => void;
}

/** One kind of output, as the sheet offers it. It has no `work` while something stands in its way. */
interface Offer {
  fields?: ReactNode;
  action: string;
  work?: LongWork;
}

function usePlot(kind: Kind, { name, layout }: OutputSheetProps): Offer | null {
  const loft = useLoft();
  const { system, decimalMark, entryFor } = useUnits();
  const [table, setTable] = useState(() => entryFor('edge'));
  const [paper, setPaper] = useState<Paper>(system === 'metric' ? 'A4' : 'Letter');
  if (!layout) return null;

  if (kind === 'Tiled PDF') {
    const { count, rows, columns } = tilesOf(layout, paper);
    const fits = count <= MOST_TILES;
    return {
      action: 'Export PDF',
      work: fits ? (progress) => sharePlotPdf(loft, { name, layout, system }, paper, progress) : undefined,
      fields: (
        <>
          <Segmented<Paper> label="Paper" options={['A4', 'Letter']} value={paper} onChange={setPaper} />
          {fits ? (
            <Text>{`${countOf(count, 'sheet')}: ${countOf(rows, 'row')} of ${columns}`}</Text>
          ) : (
            <Banner
              tone="warning"
              message={`It would take ${countOf(count, 'sheet')}`}
              detail={`The most is ${MOST_TILES}. Choose PDF, for a wide printer.`}
            />
          )}
        </>
      ),
    };
  }
  if (kind !== 'PDF' && kind !== 'DXF' && kind !== 'HP-GL' && kind !== 'SVG') return null;
  const action = `Export ${kind}`;
  if (kind === 'PDF' && layout.widthMm > FULL_SIZE.width)
    return {
      action,
      fields: <Banner tone="warning" message="Too wide for a PDF page" detail="Choose SVG or DXF." />,
    };

  const reading = readEntry(table, decimalMark);
  const tooShort = reading?.ok && reading.length < SHORTEST_TABLE[system];
  const plotting = { name, layout, system, tableMm: reading?.ok ? toMm(reading.length) : undefined };
  const work: LongWork = (progress) =>
    kind === 'PDF'
      ? sharePlotPdf(loft, plotting, undefined, progress)
      : sharePlot(loft, plotting, FORMATS[kind], progress);
  return {
    action,
    work: tooShort || reading?.ok === false ? undefined : work,
    fields: (
      <LengthField
        label="Table length"
        kind="edge"
        value={table}
        onChange={setTable}
        error={tooShort ? `Must be at least ${formatSize(SHORTEST_TABLE[system], system)}` : undefined}
        hint={`Optional. Anything longer is divided into ${kind === 'PDF' ? 'pages' : 'files'}, with marks to line them up.`}
      />
    ),
  };
}

function useLabels(kind: Kind, { name, labels }: OutputSheetProps): Offer {
  const loft = useLoft();
  const [paper, setPaper] = useState<Paper | typeof PLAIN>(PLAIN);
  const [used, setUsed] = useState('');
  const stock = paper === PLAIN ? null : LABEL_SHEETS[paper];
  const count = stock ? stock.columns * stock.rows : 0;
  const isWrong = !!stock && !(/^\d*$/.test(used.trim()) && Number(used) < count);
  const sheet = paper === PLAIN ? null : { paper, used: Number(used) };
  return {
    action: stock ? 'Export PDF' : 'Print',
    work: isWrong
      ? undefined
      : async (progress) => printLabels(loft, await labels(), `${kind} for ${name}`, sheet, progress),
    fields: (
      <>
        <ChoiceChips<typeof paper>
          label="Print on"
          options={[PLAIN, { value: 'A4', label: 'A4 labels' }, { value: 'Letter', label: 'Letter labels' }]}
          value={paper}
          onChange={setPaper}
          hint={stock ? `${stock.name} or its like, ${count} to a sheet. Print at\u00a0100%.` : undefined}
        />
        {stock && (
          <NumberField
            whole
            label="Labels already used"
            placeholder="0"
            value={used}
            onChange={setUsed}
            error={isWrong ? `Must be between 0 and ${count - 1}` : undefined}
          />
        )}
      </>
    ),
  };
}

export function OutputSheet(props: OutputSheetProps) {
  const { title, kinds, ticket, onClose } = props;
  const [kind, setKind] = useState(kinds[0]);
  const [plot, labels] = [usePlot(kind, props), useLabels(kind, props)];
  const { fields, action, work }: Offer =
    kind === 'Job ticket' ? { action: 'Print', work: ticket } : (plot ?? labels);
  const button = { label: action, icon: action === 'Print' ? 'print' : 'export' } as const;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        work ? (
          <ExportButton {...button} primary makes="file" prepare={() => work} />
        ) : (
          <Button {...button} disabled onPress={onClose} />
        )
      }
    >
      {kinds.length > 1 && (
        <ChoiceChips hideLabel label="Make" options={kinds} value={kind} onChange={setKind} />
      )}
      <Text variant="detail">{ABOUT[kind]}</Text>
      {plot && props.layout?.note && <Banner message={props.layout.note} />}
      {fields}
    </Sheet>
  );
}
