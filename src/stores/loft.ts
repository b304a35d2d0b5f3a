import { memoize } from 'es-toolkit/function';
import { makeObservable, observableRef, runInAction } from 'mobx';
import { isStorageFailure } from '../data/connection';
import type { Database } from '../data/database';
import * as queries from '../data/queries';
import type { PanelFilter, PanelRow } from '../data/queries/panels';
import type { ProjectFilter, ProjectRow } from '../data/queries/projects';
import type { RollFilter, RollRow } from '../data/queries/rolls';
import type { Command, Query } from '../data/transaction';
import { SAVE_FAILED, type Answers, type Outcome, type Refused } from '../domain/outcome';
import type { Day, Settings } from '../domain/records';
import { logError } from '../platform/log';
import { Listing } from './listing';
import { Live, LiveQueries } from './live';
import type { Selection } from './selection';

// To a live query, `undefined` means that it has not been read, so no query may answer with that.
queries satisfies Record<string, (...args: never[]) => Query<NonNullable<unknown> | null>>;

type Queries = typeof queries;

export type QueryName = keyof Queries;
export type QueryArguments<Name extends QueryName> = Parameters<Queries[Name]>;
export type Answer<Name extends QueryName> = Awaited<ReturnType<ReturnType<Queries[Name]>>>;

const queryNamed = <Name extends QueryName>(name: Name, args: QueryArguments<Name>) =>
  (queries[name] as (...given: unknown[]) => Query<Answer<Name>>)(...args);

/** What to tell the person about an error that a command threw. Trying again does not help with a bug. */
export const explainFailure = (error: unknown): Refused =>
  isStorageFailure(error)
    ? { kind: 'refused', message: SAVE_FAILED }
    : {
        kind: 'refused',
        message: 'The app has a fault',
        detail: 'Nothing was changed. To help get it mended, share the error log from Settings.',
      };

/** The root store: what the screens show, and the one way that they change it. */
export class Loft {
  settings: Settings;
  readonly liveQueries: LiveQueries;
  readonly projects: Listing<ProjectRow, ProjectFilter>;
  readonly rolls: Listing<RollRow, RollFilter>;
  readonly panels: Listing<PanelRow, PanelFilter>;

  /** Kept here, so that the launcher can ask for it before there is a screen to show it. */
  readonly dashboard = memoize((today: Day) => this.live('dashboard', today));

  constructor(
    readonly database: Database,
    readonly isSample = false,
  ) {
    this.settings = database.settings;
    this.liveQueries = new LiveQueries(database);
    this.projects = this.listProjects();
    this.rolls = this.listRolls();
    this.panels = this.listPanels({});
    makeObservable(this, { settings: observableRef });
  }

  /** If it ends in a question, run it again with the answer. */
  async run<Value>(command: Command<Value>, answers?: Answers): Promise<Outcome<Value>> {
    const outcome = await this.database.run(command, answers).catch((error: unknown) => {
      logError('Running a command', error);
      throw error;
    });
    if (outcome.kind === 'done') runInAction(() => (this.settings = this.database.settings));
    this.liveQueries.refresh();
    return outcome;
  }

  read<Name extends QueryName>(name: Name, ...args: QueryArguments<Name>): Promise<Answer<Name>> {
    return this.database.read(queryNamed(name, args));
  }

  live<Name extends QueryName>(name: Name, ...args: QueryArguments<Name>): Live<Answer<Name>> {
    return new Live(queryNamed(name, args), this.liveQueries);
  }

  /** Keeps a selection's statuses true, until the returned function is called. */
  keepCurrent(selection: Selection): () => void {
    const read: Query<null> = async (db) => {
      const { ids } = selection;
      selection.follow(ids, await queries.statusesOf(ids)(db));
      return null;
    };
    return new Live(read, this.liveQueries).watch();
  }

  listProjects(): Listing<ProjectRow, ProjectFilter> {
    return new Listing(this.liveQueries, queries.projectPage, {});
  }

  listRolls(): Listing<RollRow, RollFilter> {
    return new Listing(this.liveQueries, queries.rollPage, {});
  }

  /** A roll's panels are listed in the order of their cuts, so they are not folded. */
  listPanels(filter: PanelFilter): Listing<PanelRow, PanelFilter> {
    const page = filter.cutFromRollId ? queries.panelPage : queries.foldedPanelPage;
    return new Listing<PanelRow, PanelFilter>(this.liveQueries, page, filter);
  }

  listEntries(rollId: string) {
    return new Listing(this.liveQueries, queries.statementPage, rollId);
  }
}
