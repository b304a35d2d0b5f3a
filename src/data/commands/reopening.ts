import { and, eq } from 'drizzle-orm';
import { nameSome } from '../../domain/text';
import { among } from '../bulk';
import { projects } from '../schema';
import type { Transaction } from '../transaction';

/** A Sewn job reserves nothing. A command that gives one something to cut calls this, so that it is never silent. */
export async function offerToReopen(
  tx: Transaction,
  panels: readonly { projectId: string }[],
): Promise<void> {
  const projectIds = [...new Set(panels.map(({ projectId }) => projectId))];
  const closed = and(among(projects.id, projectIds), eq(projects.status, 'Sewn'));
  const found = await tx.db.select({ name: projects.name }).from(projects).where(closed);
  if (!found.length) return;
  const names = nameSome(found.map(({ name }) => name));
  const [is, it] = found.length > 1 ? ['are', 'them'] : ['is', 'it'];
  const answer = tx.ask({
    title: `Move ${names} to Measured?`,
    message: `${names} ${is} Sewn. A Sewn project reserves nothing, so other jobs could take the cloth for its Marked panels.`,
    choices: [
      { label: 'Move to Measured', value: 'reopen' },
      { label: `Leave ${it} Sewn`, value: 'leave' },
    ],
  });
  if (answer === 'reopen')
    await tx.db
      .update(projects)
      .set({ status: 'Measured', finishedAt: null, updatedAt: tx.now })
      .where(closed);
}
