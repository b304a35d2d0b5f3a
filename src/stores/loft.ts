import { memoize } from 'es-toolkit/function';
import { makeObservable, observableRef, runInAction } from 'mobx';
import * as commands from '../data/commands';
import type { Database } from '../data/database';
import * as queries from '../data/queries';
import type { Page } from '../data/queries/page';
import type { PanelFilter, PanelRow } from '../data/queries/panels';
import type { ProjectFilter, ProjectRow } from '../data/queries/projects';
import type { RollFilter, RollRow } from '../data/queries/rolls';
import type { Command, Query } from '../data/transaction';
import type { Answers, Outcome } from '../domain/outcome';
import type { Day, Settings } from '../domain/records';
import { Listing } from './listing';
import { Changes, Live } from './live';
import type { Selection } from './selection';

type Commands = typeof commands;
type Queries = typeof queries;

/** A command with its arguments, which can be tried again as its questions are answered. */
export type Attempt<Value> = (answers?: Answers) => Promise<Outcome<Value>>;

export type QueryName = keyof Queries;
export type QueryArguments<Name extends QueryName> = Parameters<Queries[Name]>;
export type Answer<Name extends QueryName> = Awaited<ReturnType<ReturnType<Queries[Name]>>>;

export type CommandName = keyof Commands;
export type CommandArguments<Name extends CommandName> = Parameters<Commands[Name]>;
export type Result<Name extends CommandName> = Awaited<ReturnType<ReturnType<Commands[Name]>>>;

/** The root store: what the screens show, and the one way that they change it. */
export class Loft {
  settings: Settings;
  readonly changes = new Changes();
  readonly projects: Listing<ProjectRow, ProjectFilter> = this.listProjects();
  readonly rolls: Listing<RollRow, RollFilter> = this.listRolls();
  readonly panels: Listing<PanelRow, PanelFilter> = this.listPanels({});

  /** Kept here, so that the launcher can ask for it before there is a screen to show it. */
  readonly dashboard = memoize((today: Day) => this.live('dashboard', today));

  constructor(readonly database: Database) {
    this.settings = database.settings;
    makeObservable(this, { settings: observableRef });
  }

  attempt<Name extends CommandName>(name: Name, ...args: CommandArguments<Name>): Attempt<Result<Name>> {
    const make = commands[name] as (...given: unknown[]) => Command<Result<Name>>;
    return this.attemptCommand(make(...args));
  }

  /** For a command that is loaded only when it is wanted. */
  attemptCommand<Value>(command: Command<Value>): Attempt<Value> {
    return async (answers) => {
      const outcome = await this.database.run(command, answers);
      if (outcome.kind === 'done') runInAction(() => (this.settings = this.database.settings));
      // A refusal may mean that the screen was out of date.
      if (outcome.kind !== 'question') this.changes.announce();
      return outcome;
    };
  }

  read<Name extends QueryName>(name: Name, ...args: QueryArguments<Name>): Promise<Answer<Name>> {
    const make = queries[name] as (...given: unknown[]) => Query<Answer<Name>>;
    return this.database.read(make(...args));
  }

  live<Name extends QueryName>(name: Name, ...args: QueryArguments<Name>): Live<Answer<Name>> {
    return new Live(this.changes, () => this.read(name, ...args));
  }

  /** Keeps a selection's statuses true, until the returned function is called. */
  keepCurrent(selection: Selection): () => void {
    const read = async () => {
      const { ids } = selection;
      if (ids.length) selection.follow(ids, await this.read('statusesOf', ids));
      return null;
    };
    return new Live(this.changes, read).watch();
  }

  listProjects() {
    return this.list(queries.projectPage, {});
  }

  listRolls() {
    return this.list(queries.rollPage, {});
  }

  listPanels(filter: PanelFilter) {
    return this.list(queries.panelPage, filter);
  }

  listEntries(rollId: string) {
    return this.list(queries.statementPage, rollId);
  }

  private list<Row extends { id: string }, Filter>(
    query: (filter: Filter, page: Page) => Query<Row[]>,
    filter: NoInfer<Filter>,
  ) {
    return new Listing(
      this.changes,
      (chosen: Filter, page) => this.database.read(query(chosen, page)),
      filter,
    );
  }
}
