import { expo } from './expo.mjs';

// React Native ships no Hermes compiler for Linux on Arm.
const canCompile = !(process.platform === 'linux' && process.arch.startsWith('arm'));
if (!canCompile)
  console.error('There is no Hermes compiler for this machine, so the bundles are JavaScript.');

const flags = canCompile ? [] : ['--no-bytecode'];
expo('export', '--platform', 'ios', '--platform', 'android', '--output-dir', 'dist/phone', ...flags);
