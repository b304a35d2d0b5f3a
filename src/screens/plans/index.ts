// One entry for both screens, so that the planner is loaded with them and never shared with start-up.
export { NewPlanScreen } from './NewPlanScreen';
export { PlanScreen } from './PlanScreen';
