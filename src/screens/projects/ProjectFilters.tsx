import { observer } from 'mobx-react-lite';
import { PROJECT_STATUSES, PROJECT_TYPES } from '../../domain/records';
import { countOf } from '../../domain/text';
import { Button, ChoiceChips, Inline, SearchField, Segmented, Sheet } from '../../ui';
import { ActiveFilter, Filters } from '../common/Filters';
import { useLive, useLoft } from '../common/loft';

const QUOTES = 'Quotes';
const KINDS = ['All', QUOTES, ...PROJECT_TYPES] as const;
const STATUSES = [{ label: 'Any', value: undefined }, ...PROJECT_STATUSES];
const ORDERS = [
  { label: 'Newest', value: false },
  { label: 'Due date', value: true },
];
const FEW = { offset: 0, limit: 10 };

export const ProjectFilters = observer(function ProjectFilters() {
  const { projects } = useLoft();
  const { search = '', type, status, quotes, byDue } = projects.filter;

  function choose(kind: (typeof KINDS)[number]) {
    if (kind === QUOTES) projects.show({ search, byDue, quotes: true });
    else projects.narrow({ type: kind === 'All' ? undefined : kind, quotes: undefined });
  }

  return (
    <Filters>
      <SearchField label="Search projects" value={search} onChange={projects.search} />
      <ChoiceChips
        scroll
        hideLabel
        label="Type"
        options={KINDS}
        value={quotes ? QUOTES : (type ?? 'All')}
        onChange={choose}
      />
      {(status || byDue) && (
        <Inline>
          {status && (
            <ActiveFilter label={`Only ${status}`} onClear={() => projects.narrow({ status: undefined })} />
          )}
          {byDue && (
            <ActiveFilter label="By due date" onClear={() => projects.narrow({ byDue: undefined })} />
          )}
        </Inline>
      )}
    </Filters>
  );
});

/** Each choice takes effect at once, and closes the sheet. */
export const SortSheet = observer(function SortSheet({ onClose }: { onClose: () => void }) {
  const { projects } = useLoft();
  const { status, byDue = false } = projects.filter;

  const choose: typeof projects.narrow = (changes) => {
    projects.narrow(changes);
    onClose();
  };

  return (
    <Sheet title="Filter and sort" onClose={onClose}>
      <ChoiceChips
        label="Status"
        options={STATUSES}
        value={status}
        onChange={(chosen) => choose({ status: chosen, ...(chosen && { quotes: undefined }) })}
      />
      <Segmented
        label="Sort by"
        options={ORDERS}
        value={byDue}
        onChange={(chosen) => choose({ byDue: chosen })}
      />
    </Sheet>
  );
});

/** Quotes are not in the list, so a search that would have found some says so. */
export const MatchingQuotes = observer(function MatchingQuotes({ search }: { search: string }) {
  const { projects } = useLoft();
  const count = useLive('projectPage', { search, quotes: true }, FEW).value?.length;
  if (!count) return null;
  return (
    <Button
      variant="quiet"
      label={count < FEW.limit ? `Show ${countOf(count, 'matching quote')}` : 'Show matching quotes'}
      onPress={() => projects.show({ search, quotes: true })}
    />
  );
});
