import { debounce } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate';
import { action, makeObservable, observableRef } from 'mobx';
import type { Page } from '../data/queries/page';
import type { Query } from '../data/transaction';
import { Live, type LiveQueries } from './live';

const FIRST_PAGE = 20;
const NEXT_PAGE = 60;
const TYPING_PAUSE_MS = 80;

interface Pages<Row, Filter> {
  /** The filter that these rows answer, which trails the one being typed. */
  filter: Filter;
  rows: Row[];
  complete: boolean;
}

/** A filtered list, read in pages as it scrolls. */
export class Listing<Row extends { id: string }, Filter> {
  readonly pages: Live<Pages<Row, Filter>>;
  private wanted = FIRST_PAGE;
  /** The count of commands when each answer was last found to be true. */
  private readonly readAt = new WeakMap<Pages<Row, Filter>, number>();

  constructor(
    private readonly queries: LiveQueries,
    private readonly pageOf: (filter: Filter, page: Page) => Query<Row[]>,
    public filter: Filter,
  ) {
    this.pages = new Live(this.read, queries, Object.is);
    makeObservable<this, 'setFilter'>(this, { filter: observableRef, setFilter: action });
  }

  /** Replaces the whole filter. */
  show = (filter: Filter): void => {
    this.setFilter(filter);
    void this.pages.load();
  };

  /** A record that was just added may not match the filter, and would seem not to have been saved. */
  clearFilter = (): void => {
    if (Object.values(this.filter as object).some(Boolean)) this.show({} as Filter);
  };

  narrow = (changes: Partial<Filter>): void => this.show({ ...this.filter, ...changes });

  search = (search: string): void => {
    this.setFilter({ ...this.filter, search });
    this.loadAfterTyping();
  };

  more = (): void => {
    const shown = this.pages.value;
    if (!shown || shown.complete || shown.filter !== this.filter || shown.rows.length < this.wanted) return;
    this.wanted += NEXT_PAGE;
    void this.pages.load();
  };

  private loadAfterTyping = debounce(() => void this.pages.load(), TYPING_PAUSE_MS, {
    edges: ['leading', 'trailing'],
  });

  private setFilter(filter: Filter): void {
    this.filter = filter;
    this.wanted = FIRST_PAGE;
  }

  private readonly read: Query<Pages<Row, Filter>> = async (db, settings) => {
    const { filter, wanted } = this;
    const readAt = this.queries.database.commandsDone;
    const shown = this.pages.value;
    const stillTrue = shown?.filter === filter && this.readAt.get(shown) === readAt ? shown.rows : [];
    const page = { offset: stillTrue.length, limit: wanted - stillTrue.length };
    const fresh = await this.pageOf(filter, page)(db, settings);

    // A row that has not changed keeps its identity, so that it is not drawn again.
    const before = new Map(shown?.rows.map((row) => [row.id, row]));
    const kept = fresh.map((row) => (isEqual(before.get(row.id), row) ? (before.get(row.id) ?? row) : row));
    const rows = [...stillTrue, ...kept];
    const read = { filter, rows, complete: rows.length < wanted };
    // So does a list that has not changed, as most covered ones have not.
    const pages = shown?.filter === filter && isEqual(shown, read) ? shown : read;
    this.readAt.set(pages, readAt);
    return pages;
  };
}
