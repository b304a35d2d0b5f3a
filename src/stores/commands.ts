// The commands that screens may run. Saving a plan is not among them, because it brings the planner with it.
export * as commands from '../data/commands';
export type { Command } from '../data/transaction';
