import { useState } from 'react';
import { List, PickerField, Row, Sheet } from '../../ui';

interface Option {
  value: string;
  title: string;
  subtitle: string;
}

interface PickOneProps {
  label: string;
  /** Heads the list of options. */
  title: string;
  options: readonly Option[];
  /** The words for what is chosen. */
  shown: string | null;
  value: string | undefined;
  hint?: string;
  placeholder?: string;
  onChange: (value: string) => void;
  onClear?: () => void;
}

/** A field that chooses one part of a file, such as a sheet or a project. */
export function PickOne({ title, options, shown, value, onChange, ...field }: PickOneProps) {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PickerField {...field} value={shown} onPress={() => setPicking(true)} />
      {picking && (
        <Sheet title={title} scroll={false} onClose={() => setPicking(false)}>
          <List
            items={options}
            keyOf={(option) => option.value}
            renderItem={(option) => (
              <Row
                title={option.title}
                subtitle={option.subtitle}
                selected={option.value === value}
                onPress={() => {
                  setPicking(false);
                  onChange(option.value);
                }}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
