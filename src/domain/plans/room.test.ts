import { metres } from '../../../test/lengths';
import { roomForPlan } from './room';

test.each([
  ['all that no other job has reserved', { ours: 2, theirs: 3 }, 0, 7],
  ['less what its own job needs for other panels', { ours: 2, theirs: 3 }, 1, 6],
  ['its whole reservation, when a later job is short', { ours: 6, theirs: 9 }, 0, 6],
  ['only what an earlier job leaves', { theirs: 9, ours: 6 }, 0, 1],
  ['nothing, when an earlier job has it all', { theirs: 12, ours: 6 }, 1, 0],
])('of 10 m, a plan may take %s', (_, reserved, forOtherPanels, room) => {
  const line = Object.entries(reserved).map(([job, length]) => ({
    projectId: job,
    projectName: job,
    reserved: metres(length),
  }));
  expect(roomForPlan({ remainingLength: metres(10), line }, ['ours'], metres(forOtherPanels))).toEqual({
    room: metres(room),
    otherJobs: ['theirs'],
  });
});
