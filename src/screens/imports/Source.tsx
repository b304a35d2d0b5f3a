import { useMemo, useState, type ReactNode } from 'react';
import { countOf, nameSome } from '../../domain/text';
import { type InputFile, UnknownEncoding } from '../../files/input';
import { ENCODINGS, samplesOf } from '../../files/sheets/encodings';
import {
  Button,
  Card,
  Icon,
  IconButton,
  List,
  makeStyles,
  More,
  PickerField,
  Row,
  Sheet,
  SPACE,
  Text,
  TextField,
  type IconSource,
} from '../../ui';
import type { Intake } from './intake';

/** A sail may come as a file for each of forty panels, which would push the preview out of sight. */
const MOST_FILES_SHOWN = 3;

function EncodingSheet({ intake, file, onClose }: { intake: Intake; file: InputFile; onClose: () => void }) {
  const samples = useMemo(() => samplesOf(file.bytes), [file]);
  return (
    <Sheet title="Text encoding" scroll={false} onClose={onClose}>
      <List
        items={ENCODINGS}
        keyOf={({ name }) => name}
        renderItem={({ name, usedFor }, index) => (
          <Row
            title={name}
            subtitle={usedFor}
            selected={name === intake.input.encoding}
            onPress={() => {
              onClose();
              intake.setEncoding(name);
            }}
          >
            {samples[index] ? <Text>{`“${samples[index]}”`}</Text> : null}
          </Row>
        )}
      />
    </Sheet>
  );
}

function EncodingField({ intake, file }: { intake: Intake; file: InputFile }) {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <PickerField
        label="Text encoding"
        value={intake.input.encoding ?? null}
        hint={intake.refusal ? undefined : 'If accents look wrong, choose another.'}
        onPress={() => setChoosing(true)}
      />
      {choosing && <EncodingSheet intake={intake} file={file} onClose={() => setChoosing(false)} />}
    </>
  );
}

/** Unlike a `Row`, it keeps its button on the same line at any text size, to leave room for the questions. */
function Origin({ name, icon, children }: { name: string; icon: IconSource; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.origin}>
      <Icon icon={icon} color="secondary" />
      <Text variant="strong" fixed style={styles.name}>
        {name}
      </Text>
      {children}
    </Card>
  );
}

/** Where the preview comes from, with the ways to change that. */
export function Source({ intake, onEdit }: { intake: Intake; onEdit: () => void }) {
  const { files, pasted, encoding } = intake.input;
  const [first] = files;
  const origins = files.map((file) => (
    <Origin key={file.name} name={file.name} icon="file">
      <IconButton icon="close" label={`Remove ${file.name}`} onPress={() => intake.removeFile(file)} />
    </Origin>
  ));
  return (
    <>
      {files.length > MOST_FILES_SHOWN ? (
        <More label={countOf(files.length, 'file')} hint={nameSome(files.map(({ name }) => name))}>
          {origins}
        </More>
      ) : (
        origins
      )}
      {pasted !== '' && (
        <Origin name="Pasted cells" icon="copy">
          <IconButton icon="edit" label="Edit the pasted cells" onPress={onEdit} />
        </Origin>
      )}
      {first && (encoding !== undefined || intake.refusal instanceof UnknownEncoding) && (
        <EncodingField intake={intake} file={first} />
      )}
    </>
  );
}

interface PasteSheetProps {
  text: string;
  onChange: (text: string) => void;
  onPreview: () => void;
  onClose: () => void;
}

export function PasteSheet({ text, onChange, onPreview, onClose }: PasteSheetProps) {
  return (
    <Sheet title="Paste cells" onClose={onClose} footer={<Button label="Preview" onPress={onPreview} />}>
      <TextField
        label="Cells"
        hint="Copy them in your spreadsheet, with their header row."
        value={text}
        onChange={onChange}
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Sheet>
  );
}

const useStyles = makeStyles(() => ({
  origin: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs, paddingLeft: SPACE.md },
  name: { flex: 1 },
}));
