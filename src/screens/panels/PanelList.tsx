import { sumBy } from 'es-toolkit/math';
import { observer } from 'mobx-react-lite';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { PanelFilter, PanelRow } from '../../data/queries/panels';
import type { Listing } from '../../stores/listing';
import { createLines, withFoldToggled, type Line } from '../../stores/panelLines';
import type { Selection } from '../../stores/selection';
import { Button, EmptyState, List, Text, useTextScale, useUnits } from '../../ui';
import { ReadFailure } from '../common/Loaded';
import { useWatched } from '../common/loft';
import { useGo } from '../routes';
import { CutTogetherSheet } from './CutTogetherSheet';
import { useItemStyles } from './itemStyles';
import { useMovePanels } from './moves';
import { PanelItem, type Shared } from './PanelItem';
import { PanelSearch } from './PanelSearch';

/** A project with more panels than fill two screens offers a search. */
const MANY_PANELS = 16;
const ROOMY_WIDTH = 360;

const NO_ROWS: PanelRow[] = [];
const NO_MATCHES = <EmptyState icon="search" title="No matching panels" />;
const keyOf = (line: Line) => line.key;
const kindOf = (line: Line) => (line.kind === 'job' ? 'job' : 'row');

interface PanelListProps extends Pick<Shared, 'inProject'> {
  listing: Listing<PanelRow, PanelFilter>;
  selection?: Selection;
  header?: ReactNode;
  /** Given the filter that found nothing. */
  empty: (filter: PanelFilter) => ReactElement;
}

/** A project's search takes the place of its overview, so that what is found shows above the keyboard. */
const ProjectHeader = observer(function ProjectHeader({ listing, header }: PanelListProps) {
  const searching = listing.filter.search !== undefined;
  const count = sumBy(listing.pages.value?.rows ?? NO_ROWS, (row) => row.members?.length ?? 1);
  return (
    <>
      {!searching && header}
      {(searching || count > MANY_PANELS) && (
        <PanelSearch listing={listing}>
          {searching && (
            <Button
              variant="quiet"
              compact
              label="Cancel"
              onPress={() => listing.narrow({ search: undefined })}
            />
          )}
        </PanelSearch>
      )}
    </>
  );
});

export const PanelList = observer(function PanelList(props: PanelListProps) {
  const { listing, inProject, selection, header, empty } = props;
  const go = useGo();
  const styles = useItemStyles();
  const { system } = useUnits();
  const [scale, { width }] = [useTextScale(), useWindowDimensions()];
  const stacked = scale > 1.3;
  const roomy = !stacked && width >= ROOMY_WIDTH * scale;
  const movePanels = useMovePanels();
  const [linesOf] = useState(createLines);
  const [opened, setOpened] = useState<ReadonlySet<string>>(new Set());
  const [cutting, setCutting] = useState<string[]>();
  const live = useWatched(listing.pages);
  const pages = live.value;
  const lines = useMemo(
    () => linesOf(pages?.rows ?? NO_ROWS, opened, !pages?.filter.projectId),
    [linesOf, pages, opened],
  );

  const shared = useMemo(
    (): Shared => ({
      ...{ styles, system, stacked, roomy, inProject, selection },
      open: (line) =>
        line.kind === 'fold'
          ? setOpened((before) => withFoldToggled(before, line))
          : go.push('Panel', { id: line.panel.id }),
      editAll: ([id = '', ...others]) => go.navigate('EditPanel', { id, others: others.join() }),
      split: (id) => go.navigate('SplitPanel', { id }),
      move: (ids, move) =>
        move.from === 'Marked' && ids.length > 1 ? setCutting(ids) : movePanels(ids, move),
    }),
    [styles, system, stacked, roomy, inProject, selection, go, movePanels],
  );
  const renderItem = useCallback(
    (line: Line) =>
      line.kind === 'job' ? (
        <Text variant="strong" level={2} style={shared.styles.job}>
          {line.name}
        </Text>
      ) : (
        <PanelItem line={line} shared={shared} />
      ),
    [shared],
  );

  const nothing =
    pages && (inProject && pages.filter.search !== undefined ? NO_MATCHES : empty(pages.filter));
  return (
    <>
      <List
        items={lines}
        keyOf={keyOf}
        kindOf={kindOf}
        renderItem={renderItem}
        header={inProject ? <ProjectHeader {...props} /> : header}
        empty={live.failed ? <ReadFailure live={live} /> : nothing}
        resetKey={JSON.stringify(pages?.filter ?? listing.filter)}
        onEndReached={listing.more}
      />
      {cutting && <CutTogetherSheet panelIds={cutting} onClose={() => setCutting(undefined)} />}
    </>
  );
});
