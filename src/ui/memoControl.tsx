import { mapValues } from 'es-toolkit/object';
import { memo, useLayoutEffect, useState, type FunctionComponent } from 'react';

type Props = Record<string, unknown>;
type Handler = (...args: unknown[]) => unknown;

function createRelay(first: Props) {
  let latest = first;
  const handlers: Record<string, Handler> = {};
  const relay = (name: string) =>
    (handlers[name] ??= (...args) => (latest[name] as Handler | undefined)?.(...args));
  return {
    follow: (props: Props) => void (latest = props),
    withStableHandlers: (props: Props) =>
      mapValues(props, (value, name) => (value && name.startsWith('on') ? relay(name) : value)),
  };
}

/**
 * Like `memo`, but a new `on…` handler alone does not draw the control again: the latest is called anyway.
 * A keystroke then draws one field of a form, not all of them.
 */
export function memoControl<Control extends (props: never) => unknown>(control: Control): Control {
  const Drawn = memo(control as unknown as FunctionComponent<Props>);
  function MemoControl(props: Props) {
    const [relay] = useState(() => createRelay(props));
    useLayoutEffect(() => relay.follow(props));
    return <Drawn {...relay.withStableHandlers(props)} />;
  }
  return MemoControl as unknown as Control;
}
