import { useMemo, useState } from 'react';
import { type InputFile, UnknownEncoding } from '../../files/input';
import { ENCODINGS, samplesOf } from '../../files/sheets/encodings';
import { Button, Icon, IconButton, PickerField, Row, Sheet, Text, TextField } from '../../ui';
import type { Intake } from './intake';

function EncodingSheet({ intake, file, onClose }: { intake: Intake; file: InputFile; onClose: () => void }) {
  const samples = useMemo(() => samplesOf(file.bytes), [file]);
  return (
    <Sheet title="Text encoding" onClose={onClose}>
      {ENCODINGS.map(({ name, usedFor }, index) => (
        <Row
          key={name}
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
      ))}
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
        hint={intake.refusal ? undefined : 'If accents look wrong below, choose another.'}
        onPress={() => setChoosing(true)}
      />
      {choosing && <EncodingSheet intake={intake} file={file} onClose={() => setChoosing(false)} />}
    </>
  );
}

/** Where the preview comes from, with the ways to change that. */
export function Source({ intake, onEdit }: { intake: Intake; onEdit: () => void }) {
  const { files, pasted, encoding } = intake.input;
  const [first] = files;
  return (
    <>
      {files.map((file) => (
        <Row
          key={file.name}
          title={file.name}
          leading={<Icon icon="file" color="secondary" />}
          trailing={
            <IconButton icon="close" label={`Remove ${file.name}`} onPress={() => intake.removeFile(file)} />
          }
        />
      ))}
      {pasted !== '' && (
        <Row
          title="Pasted cells"
          leading={<Icon icon="copy" color="secondary" />}
          trailing={<IconButton icon="edit" label="Edit the pasted cells" onPress={onEdit} />}
        />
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
