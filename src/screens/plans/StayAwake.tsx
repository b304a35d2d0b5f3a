import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while it is shown, since both hands are on the cloth. */
export function StayAwake() {
  // A browser may refuse the wake lock, and then there is none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
