import { memo, type ReactNode } from 'react';
import { Banner, Button, Columns, Screen, Sheet, useAsk, type Action } from '../../ui';
import type { Savable } from './form';
import { askToDiscard, useLeaveGuard, useSheetGuard } from './leaving';

interface FrameProps<Saved> {
  title: string;
  form: Savable<Saved>;
  onSaved?: (saved: Saved) => void;
  children: ReactNode;
}

const GROW = { flexGrow: 1 };

const Notice = ({ notice }: Pick<Savable<unknown>, 'notice'>) =>
  notice && <Banner tone="danger" message={notice.message} detail={notice.detail} />;

/** Formik's state changes twice as a save begins. Nothing on the screen does, so the form is not drawn again. */
const StillWhileSaving = memo(
  function StillWhileSaving({ children }: { saving: boolean; children: ReactNode }) {
    return children;
  },
  (_, { saving }) => saving,
);

interface FormScreenProps<Saved> extends FrameProps<Saved> {
  /** Stays in view above the fields. */
  pinned?: ReactNode;
  /** A second way to save, beside Save. */
  alternative?: Action;
  /** Deletes the record. Resolves to the way off the screen, or to null if it was kept. */
  remove?: { label: string; run: () => Promise<(() => void) | null> };
}

export function FormScreen<Saved>({
  title,
  form,
  onSaved,
  pinned,
  alternative,
  remove,
  children,
}: FormScreenProps<Saved>) {
  const leave = useLeaveGuard(form.changed);

  async function save() {
    const done = await form.submit();
    if (done) leave(() => onSaved?.(done.value));
  }

  async function removeAndLeave() {
    const wayOut = await remove?.run();
    if (wayOut) leave(wayOut);
  }

  const footer = (
    <>
      <Notice notice={form.notice} />
      <Columns least={110}>
        {alternative && <Button variant="secondary" compact style={GROW} {...alternative} />}
        <Button label="Save" onPress={save} style={GROW} />
      </Columns>
    </>
  );
  return (
    <StillWhileSaving saving={form.saving}>
      <Screen title={title} back pinned={pinned} footer={footer}>
        {children}
        {remove && <Button variant="danger" icon="delete" label={remove.label} onPress={removeAndLeave} />}
      </Screen>
    </StillWhileSaving>
  );
}

interface FormSheetProps<Saved> extends FrameProps<Saved> {
  saveLabel?: string;
  onClose: () => void;
}

export function FormSheet<Saved>({
  title,
  form,
  onSaved,
  saveLabel = 'Save',
  onClose,
  children,
}: FormSheetProps<Saved>) {
  const ask = useAsk();
  const stopGuarding = useSheetGuard(form.changed);

  async function save() {
    const done = await form.submit();
    if (!done) return;
    stopGuarding();
    onClose();
    onSaved?.(done.value);
  }

  async function close() {
    if (!form.changed || (await askToDiscard(ask))) onClose();
  }

  const footer = (
    <>
      <Notice notice={form.notice} />
      <Button label={saveLabel} onPress={save} />
    </>
  );
  return (
    <StillWhileSaving saving={form.saving}>
      <Sheet title={title} onClose={close} footer={footer}>
        {children}
      </Sheet>
    </StillWhileSaving>
  );
}
