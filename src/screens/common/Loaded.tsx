import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import type { Listing } from '../../stores/listing';
import type { Live } from '../../stores/live';
import { Button, EmptyState, List, Screen } from '../../ui';
import { useWatched } from './loft';

export const ReadFailure = ({ live }: { live: Pick<Live<unknown>, 'load'> }) => (
  <EmptyState icon="warning" title="Couldn't read the records" message="Nothing has been changed.">
    <Button label="Try again" onPress={live.load} />
  </EmptyState>
);

/** Stands in for a record's screen when the record is gone or unreadable. The moment of loading is left blank. */
export const NotLoaded = observer(function NotLoaded(props: {
  live: Pick<Live<unknown>, 'load' | 'failed' | 'value'>;
  what: 'Project' | 'Roll' | 'Panel' | 'Plan' | 'Assembly';
}) {
  const { live, what } = props;
  if (live.value === undefined && !live.failed) return null;
  return (
    <Screen title={what} back>
      {live.failed && <ReadFailure live={live} />}
      {live.value === null && (
        <EmptyState icon="search" title={`${what} not found`} message="It may have been deleted." />
      )}
    </Screen>
  );
});

interface PagedListProps<Row extends { id: string }, Filter> {
  listing: Listing<Row, Filter>;
  renderItem: (row: Row, index: number) => ReactElement;
  header?: ReactNode;
  /** Shown once the last row has been read. */
  end?: () => ReactElement;
  /** Given the filter that found nothing. */
  empty: (filter: Filter) => ReactElement | null;
}

const NO_ROWS: never[] = [];
const idOf = (row: { id: string }) => row.id;

export const PagedList = observer(function PagedList<Row extends { id: string }, Filter>(
  props: PagedListProps<Row, Filter>,
) {
  const { listing, renderItem, header, end, empty } = props;
  const live = useWatched(listing.pages);
  const pages = live.value;
  return (
    <List
      items={pages?.rows ?? NO_ROWS}
      keyOf={idOf}
      renderItem={renderItem}
      header={header}
      footer={pages?.complete && end?.()}
      empty={live.failed ? <ReadFailure live={live} /> : pages && empty(pages.filter)}
      resetKey={JSON.stringify(pages?.filter ?? listing.filter)}
      onEndReached={listing.more}
    />
  );
});
