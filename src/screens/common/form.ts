import { noop } from 'es-toolkit/function';
import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import type { LengthEntry } from '../../domain/lengths';
import type { Done, Refused } from '../../domain/outcome';
import type { Command } from '../../stores/commands';
import { useUnits } from '../../ui';
import { FieldReader } from './fieldReader';
import { useRunner } from './run';

interface FormOptions<Values, Draft, Saved> {
  initial: Values;
  labels: Record<keyof Values & string, string>;
  /** Makes the draft, and has the domain's rules check it. */
  read: (reader: FieldReader<Values>, values: Values) => Draft;
  save: (draft: Draft, values: Values) => Command<Saved>;
  /** Stands in a field until the person changes that field. */
  suggestions?: Partial<Values>;
}

interface Control<Value> {
  label: string;
  value: Value;
  error?: string;
  onChange: (value: Value) => void;
  onBlur: () => void;
}

const textOf = (value: unknown) =>
  typeof value === 'object' && value !== null && 'text' in value ? (value as LengthEntry).text : value;

/** A Formik form whose fields keep what was typed until a save has gone through. */
export function useForm<Values extends object, Draft, Saved>(options: FormOptions<Values, Draft, Saved>) {
  const { labels } = options;
  const { decimalMark } = useUnits();
  const { run } = useRunner();
  const [initialValues] = useState(options.initial);
  const [refusal, setRefusal] = useState<Refused | null>(null);
  const saving = useRef(false);

  const [typedIn, setTypedIn] = useState<string[]>([]);

  function suggested(values: Values): Values {
    const offers = Object.entries(options.suggestions ?? {});
    return {
      ...values,
      ...Object.fromEntries(offers.filter(([field, offer]) => offer && !typedIn.includes(field))),
    };
  }

  function read(values: Values) {
    const reader = new FieldReader(values, decimalMark, labels);
    return { draft: options.read(reader, values), problems: reader.problems };
  }

  const formik = useFormik<Values>({
    initialValues,
    // The problems are read afresh for each drawing, so Formik need check only on a Save that has some.
    validateOnChange: false,
    validateOnBlur: false,
    validate: (values) => read(suggested(values)).problems,
    onSubmit: noop,
  });
  const { submitCount } = formik;
  const values = suggested(formik.values);
  const { draft, problems } = read(values);
  const touched = formik.touched as Record<string, boolean>;
  const fields = Object.keys(labels) as (keyof Values & string)[];

  function set<Field extends keyof Values & string>(field: Field, value: Values[Field]) {
    setRefusal(null);
    if (!typedIn.includes(field)) setTypedIn([...typedIn, field]);
    void formik.setFieldValue(field, value);
  }

  /** An empty field is not scolded for being passed over, only once Save has been tried. */
  function errorOf(field: keyof Values & string) {
    if (refusal?.field === field) return refusal.message;
    return submitCount || (touched[field] && textOf(values[field])) ? problems[field] : undefined;
  }

  async function submit(): Promise<Done<Saved> | null> {
    if (saving.current) return null;
    saving.current = true;
    setRefusal(null);
    try {
      if (!Object.keys(problems).length) return await run(options.save(draft, formik.values), setRefusal);
      // Formik's submit draws the form twice, so it is kept for showing what is wrong.
      await formik.submitForm();
      return null;
    } finally {
      saving.current = false;
    }
  }

  return {
    values,
    draft,
    problems,
    /** Why the last Save did not go through, unless a field says so. */
    notice: fields.some((field) => field === refusal?.field) ? null : refusal,
    changed: fields.some((field) => textOf(formik.values[field]) !== textOf(formik.initialValues[field])),
    set,
    errorOf,
    submit,
    read,
    restart(next: Values) {
      setTypedIn([]);
      formik.resetForm({ values: next });
    },
    /** The props of the control for one field. */
    field: <Field extends keyof Values & string>(field: Field): Control<Values[Field]> => ({
      label: labels[field],
      value: values[field],
      error: errorOf(field),
      onChange: (value: Values[Field]) => set(field, value),
      onBlur: () => void formik.setFieldTouched(field),
    }),
  };
}

export interface Savable<Saved> {
  notice: Refused | null;
  changed: boolean;
  submit: () => Promise<Done<Saved> | null>;
}
