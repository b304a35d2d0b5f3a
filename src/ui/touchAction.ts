/**
 * Adds to a gesture's configuration which drags a browser may still scroll by. The detector has a prop for
 * this, but gesture-handler forgets it. See docs/engineering/library-patches.md.
 */
export const withTouchAction = <Config>(touchAction: 'pan-y' | 'none', config: Config): Config => ({
  ...config,
  touchAction,
});
