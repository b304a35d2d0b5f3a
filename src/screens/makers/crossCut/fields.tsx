import type { ReactNode } from 'react';
import { formatEdge } from '../../../domain/lengths';
import type { CrossCutInputs, FinishingInputs } from '../../../patterns/sail';
import { Columns, LengthField, More, NumberField, Text, Toggle, useUnits } from '../../../ui';
import { CurveFields } from '../curve';
import type { FieldsProps } from '../maker';
import { EDGES, REEFS, reefsTyped, type Values } from './values';

type Props = FieldsProps<FinishingInputs, Values>;

const SHAPING = ['head', 'luffRound', 'footRound', 'leechRound', 'seam', 'trim'] as const;

function Edges({ form, start, inputs }: Props) {
  const { system } = useUnits();
  return (
    <Columns>
      {EDGES.map((edge) => {
        const onProject = start.project[edge];
        const differs = inputs && onProject && inputs[edge] !== onProject;
        const hint = differs ? `The project has ${formatEdge(onProject, system)}` : undefined;
        return <LengthField key={edge} {...form.field(edge)} kind="edge" hint={hint} />;
      })}
    </Columns>
  );
}

function Shaping({ form, hint, children }: Pick<Props, 'form'> & { hint: string; children?: ReactNode }) {
  return (
    <More label="Head and rounds" hint={hint} forceOpen={SHAPING.some((field) => form.errorOf(field))}>
      <LengthField
        {...form.field('head')}
        kind="size"
        hint="Square to the luff. Leave it empty for a point"
      />
      {EDGES.map((edge) => (
        <CurveFields key={edge} bend={form.field(`${edge}Bend`)} depth={form.field(`${edge}Round`)} />
      ))}
      <Columns>
        <LengthField {...form.field('seam')} kind="allowance" hint="Its overlap" />
        {children}
      </Columns>
    </More>
  );
}

function Finishing({ form }: Pick<Props, 'form'>) {
  const { values } = form;
  return (
    <>
      <Text variant="detail">Each reef is a share of the luff, up from the tack.</Text>
      <Columns least={88}>
        {REEFS.map((reef) => (
          <NumberField key={reef} {...form.field(reef)} unit="%" />
        ))}
      </Columns>
      {reefsTyped(values).length > 0 && (
        <LengthField {...form.field('reefRise')} kind="allowance" hint="Above a line parallel to the foot" />
      )}
      <Toggle {...form.field('patches')} hint="In layers, at each corner and reef cringle" />
      {values.patches && (
        <Columns>
          <LengthField {...form.field('patchesReach')} kind="size" hint="From the corner" />
          <NumberField {...form.field('patchesLayers')} whole />
        </Columns>
      )}
      <Toggle {...form.field('pockets')} hint="Evenly spaced, and square to the leech" />
      {values.pockets && (
        <Columns>
          <LengthField {...form.field('pocketsLength')} kind="size" hint="It stops at the luff" />
          <LengthField {...form.field('pocketsWidth')} kind="size" hint="As cut" />
          <NumberField {...form.field('pocketsCount')} whole />
        </Columns>
      )}
      <Toggle {...form.field('tapes')} hint="For the luff, the leech and the foot" />
      {values.tapes && (
        <Columns>
          <LengthField {...form.field('tapesWidth')} kind="size" hint="As cut" />
          <LengthField {...form.field('tapesLongestPiece')} kind="size" hint="Empty for no joins" />
        </Columns>
      )}
    </>
  );
}

export function CrossCutFields(props: FieldsProps<CrossCutInputs, Values>) {
  const { form } = props;
  const { patches, pockets, tapes } = form.values;
  return (
    <>
      <Edges {...props} />
      <Shaping form={form} hint="Also the seam and the trim allowance">
        <LengthField {...form.field('trim')} kind="allowance" hint="On every edge" />
      </Shaping>
      <More
        label="Finishing"
        hint="Reefs, patches, batten pockets and tapes"
        forceOpen={patches || pockets || tapes || reefsTyped(form.values).length > 0}
      >
        <Finishing form={form} />
      </More>
    </>
  );
}

export function FinishingFields(props: Props) {
  return (
    <>
      <Edges {...props} />
      <Finishing form={props.form} />
      <Shaping form={props.form} hint="So that patches and tapes follow the edges" />
    </>
  );
}
