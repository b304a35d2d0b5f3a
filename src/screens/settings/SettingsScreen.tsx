import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { currencyOf, currencyProblem } from '../../domain/currency';
import { formatLength } from '../../domain/lengths';
import { LIMITS, settingsProblems } from '../../domain/validation';
import { commands } from '../../stores/commands';
import {
  BelowTheFold,
  LengthField,
  Row,
  Rows,
  Screen,
  Section,
  Segmented,
  Text,
  TextField,
  useUnits,
} from '../../ui';
import { BackupSection } from '../backup/BackupSection';
import { ShareLogButton } from '../errors/ShareLogButton';
import { ExportSheets } from '../imports/ExportSheets';
import { useForm } from '../common/form';
import { FormSheet } from '../common/FormFrames';
import { useLoft } from '../common/loft';
import { useRunner } from '../common/run';
import { ExportSummary } from './ExportSummary';

const SYSTEMS = [
  { label: 'Imperial', value: 'imperial' },
  { label: 'Metric', value: 'metric' },
] as const;

const LENGTHS = [
  {
    field: 'lowThreshold',
    kind: 'stock',
    label: 'Low-yardage threshold',
    about: 'A roll with less is marked Low',
  },
  {
    field: 'defaultSeamAllowance',
    kind: 'allowance',
    label: 'Default seam allowance',
    about: 'Filled in for each new panel',
  },
  {
    field: 'longestRoll',
    kind: 'stock',
    label: 'Longest roll',
    about: 'Catches a slip when a length is typed',
  },
] as const;

type LengthSetting = (typeof LENGTHS)[number];

function LengthSheet({ setting, onClose }: { setting: LengthSetting; onClose: () => void }) {
  const { field, kind, label, about } = setting;
  const loft = useLoft();
  const { entryFor } = useUnits();
  const [settings] = useState(() => loft.settings);
  const form = useForm({
    labels: { length: label },
    initial: {
      length: entryFor(
        kind,
        settings[field],
        field === 'longestRoll' ? { plausible: [LIMITS.length, LIMITS.longestRoll] } : undefined,
      ),
    },
    read(reader) {
      const change = { [field]: reader.length('length') };
      reader.check({ length: settingsProblems({ ...settings, ...change })[field] });
      return change;
    },
    save: (change) => commands.changeSettings(change),
  });
  return (
    <FormSheet title="Change a setting" form={form} onClose={onClose}>
      <LengthField {...form.field('length')} kind={kind} autoFocus />
      <Text variant="detail">{about}.</Text>
    </FormSheet>
  );
}

function CurrencySheet({ onClose }: { onClose: () => void }) {
  const { currencySymbol } = useUnits();
  const form = useForm({
    labels: { currency: 'Currency' },
    initial: { currency: currencySymbol.trim() },
    read(reader, values) {
      const currency = currencyOf(values.currency);
      reader.check({ currency: currencyProblem(currency) });
      return { currency };
    },
    save: (change) => commands.changeSettings(change),
  });
  return (
    <FormSheet title="Change a setting" form={form} onClose={onClose}>
      <TextField {...form.field('currency')} autoFocus autoCapitalize="none" autoCorrect={false} />
      <Text variant="detail">
        The sign before each price, such as £, NZ$ or kr. Prices are not converted.
      </Text>
    </FormSheet>
  );
}

export const SettingsScreen = observer(function SettingsScreen() {
  const { settings } = useLoft();
  const { run } = useRunner();
  const [changing, setChanging] = useState<LengthSetting | 'currency' | null>(null);
  return (
    <Screen title="Settings" back typing={false}>
      <Segmented
        label="Unit system"
        options={SYSTEMS}
        value={settings.unitSystem}
        onChange={(unitSystem) => run(commands.changeSettings({ unitSystem }))}
      />
      <Rows>
        {LENGTHS.map((setting) => (
          <Row
            key={setting.field}
            title={setting.label}
            subtitle={formatLength(settings[setting.field], setting.kind, settings.unitSystem)}
            chevron
            onPress={() => setChanging(setting)}
          />
        ))}
        <Row
          title="Currency"
          subtitle={settings.currency.trim() || 'None'}
          chevron
          onPress={() => setChanging('currency')}
        />
      </Rows>
      <Section title="Export">
        <ExportSummary />
        <ExportSheets />
      </Section>
      <BelowTheFold>
        <BackupSection />
        <ShareLogButton />
        <Text variant="detail" center>
          Sail Loft has no accounts, and sends nothing anywhere.
        </Text>
      </BelowTheFold>
      {changing === 'currency' ? (
        <CurrencySheet onClose={() => setChanging(null)} />
      ) : (
        changing && <LengthSheet setting={changing} onClose={() => setChanging(null)} />
      )}
    </Screen>
  );
});
