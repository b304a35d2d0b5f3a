import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileInput from 'lucide-react-native/icons/file-input';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import type { RollFilter, RollRow } from '../../data/queries/rolls';
import { MATERIALS } from '../../domain/records';
import { ChoiceChips, EmptyState, Screen, SearchField } from '../../ui';
import { Filters, isFiltering, NoMatches, withAll } from '../common/Filters';
import { PagedList } from '../common/Loaded';
import { useLoft } from '../common/loft';
import { RollItem } from '../common/RollItem';
import { useGo } from '../routes';

const KINDS = withAll(['Low', ...MATERIALS, 'Archived'] as const);

type Kind = (typeof KINDS)[number]['value'];

function filterFor(kind: Kind): RollFilter {
  if (kind === 'Low') return { low: true };
  return kind === 'Archived' ? { archived: true } : { material: kind };
}

const ClothFilters = observer(function ClothFilters() {
  const { rolls } = useLoft();
  const { search = '', material, archived, low } = rolls.filter;
  return (
    <Filters>
      <SearchField label="Search cloth" value={search} onChange={rolls.search} />
      <ChoiceChips<Kind>
        scroll
        hideLabel
        label="Show"
        options={KINDS}
        value={archived ? 'Archived' : low ? 'Low' : material}
        onChange={(kind) => rolls.show({ search, ...filterFor(kind) })}
      />
    </Filters>
  );
});

export function ClothScreen() {
  const { rolls } = useLoft();
  const go = useGo();
  const open = useCallback(({ id }: RollRow) => go.navigate('Roll', { id }), [go]);
  const renderItem = useCallback((roll: RollRow) => <RollItem roll={roll} onPress={open} />, [open]);
  return (
    <Screen
      title="Cloth"
      scroll={false}
      actions={[
        { label: 'Count stock', icon: ClipboardCheck, onPress: () => go.navigate('CountStock') },
        { label: 'Import rolls', icon: FileInput, onPress: () => go.navigate('ImportRolls') },
      ]}
      add={{ label: 'Add roll', onPress: () => go.navigate('NewRoll') }}
    >
      <ClothFilters />
      <PagedList
        listing={rolls}
        renderItem={renderItem}
        empty={(filter) =>
          filter.low && !filter.search?.trim() ? (
            <EmptyState
              icon="check"
              title="No roll is low"
              message="Settings has the length that counts as low."
            />
          ) : isFiltering(filter) ? (
            <NoMatches what="rolls" onClear={() => rolls.show({})} />
          ) : (
            <EmptyState
              icon="cloth"
              title="No rolls yet"
              message="Tap + to add a roll. Every cut from it is then deducted for you."
            />
          )
        }
      />
    </Screen>
  );
}
