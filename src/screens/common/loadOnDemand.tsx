import { createElement, useEffect, useState, type ComponentType } from 'react';
import { Button, EmptyState, Screen } from '../../ui';

/**
 * A component whose code is not part of start-up. Unlike React's `lazy`, it can try again
 * after a failure, and is not held back by the pause that follows a Suspense fallback.
 */
export function loadOnDemand<Name extends string, Props extends object>(
  name: Name,
  load: () => Promise<Record<Name, ComponentType<Props>>>,
  kind: 'part' | 'screen' = 'part',
) {
  let loaded: ComponentType<Props> | undefined;
  const fetchCode = async () => void (loaded ??= (await load())[name]);

  return function OnDemand(props: Props) {
    const [state, setState] = useState(loaded ? 'loaded' : 'loading');
    useEffect(() => {
      if (state === 'loading')
        fetchCode().then(
          () => setState('loaded'),
          () => setState('failed'),
        );
    }, [state]);
    if (state !== 'failed') return loaded ? createElement(loaded, props) : null;
    const failure = (
      <EmptyState icon="warning" title="Couldn't load this part of the app">
        <Button label="Try again" onPress={() => setState('loading')} />
      </EmptyState>
    );
    return kind === 'part' ? (
      failure
    ) : (
      <Screen title="Sail Loft" back>
        {failure}
      </Screen>
    );
  };
}
