import { omit, pickBy } from 'es-toolkit/object';
import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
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
  /** Each stands in its field, once it is known, until the person changes that field. The keys never change. */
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

/** A Formik form that saves by running a command. Its fields keep what was typed until that has gone through. */
export function useForm<Values extends object, Draft, Saved>(options: FormOptions<Values, Draft, Saved>) {
  type Field = keyof Values & string;
  const { labels, suggestions = {} } = options;
  const { decimalMark } = useUnits();
  const { run } = useRunner();
  const [initial] = useState(options.initial);

  // Formik holds nothing for a field that is showing its suggestion.
  const withoutSuggested = (values: Values) =>
    omit(values, Object.keys(suggestions) as Field[]) as Partial<Values>;
  const withSuggested = (held: Partial<Values>): Values => ({
    ...initial,
    ...pickBy(suggestions, Boolean),
    ...held,
  });

  function read(values: Values) {
    const reader = new FieldReader(values, decimalMark, labels);
    return { draft: options.read(reader, values), problems: reader.problems };
  }

  const formik = useFormik<Partial<Values>>({
    initialValues: withoutSuggested(initial),
    validate: (held) => read(withSuggested(held)).problems,
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit(held, { setStatus }) {
      const values = withSuggested(held);
      setStatus(undefined);
      return run(options.save(read(values).draft, values), setStatus);
    },
  });
  const { validateForm, submitCount } = formik;
  const refusal = formik.status as Refused | undefined;
  const errors = formik.errors as Record<string, string | undefined>;
  const touched = formik.touched as Record<string, unknown>;

  // Screens preview the draft as it is typed. Formik checks again when that shows the verdict to have changed,
  // which spares most keystrokes its two extra renders, and follows facts from outside the form too.
  const values = withSuggested(formik.values);
  const { draft, problems } = read(values);
  const verdict = submitCount || Object.keys(touched).length ? JSON.stringify(problems) : null;
  useEffect(() => {
    if (verdict) void validateForm();
  }, [verdict, validateForm]);

  function set<Name extends Field>(field: Name, value: Values[Name]) {
    if (refusal) formik.setStatus(undefined);
    void formik.setFieldValue(field, value);
  }

  /** An empty field shows no error for being passed over, only once Save has been tried. */
  function errorOf(field: Field) {
    if (refusal?.field === field) return refusal.message;
    return submitCount || (touched[field] && textOf(values[field])) ? errors[field] : undefined;
  }

  return {
    values,
    draft,
    problems,
    /** Why the last Save did not go through, unless a field says so. */
    notice: refusal && !(refusal.field && refusal.field in labels) ? refusal : null,
    changed: formik.dirty,
    saving: formik.isSubmitting,
    set,
    errorOf,
    read,
    submit: async () =>
      formik.isSubmitting ? null : (((await formik.submitForm()) ?? null) as Done<Saved> | null),
    restart: (next: Values) => formik.resetForm({ values: withoutSuggested(next) }),
    /** The props of the control for one field. */
    field: <Name extends Field>(field: Name): Control<Values[Name]> => ({
      label: labels[field],
      value: values[field],
      error: errorOf(field),
      onChange: (value: Values[Name]) => set(field, value),
      onBlur: () => void formik.setFieldTouched(field),
    }),
  };
}

export interface Savable<Saved> {
  notice: Refused | null;
  changed: boolean;
  saving: boolean;
  submit: () => Promise<Done<Saved> | null>;
}
