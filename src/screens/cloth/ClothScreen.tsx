import FileInput from 'lucide-react-native/icons/file-input';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import type { RollRow } from '../../data/queries/rolls';
import { MATERIALS } from '../../domain/records';
import { ChoiceChips, EmptyState, Screen, SearchField } from '../../ui';
import { Filters, isFiltering, NoMatches, withAll } from '../common/Filters';
import { PagedList } from '../common/Loaded';
import { useLoft } from '../common/loft';
import { RollItem } from '../common/RollItem';
import { useGo } from '../routes';

const SHELVES = withAll([...MATERIALS, 'Archived'] as const);

const ClothFilters = observer(function ClothFilters() {
  const { rolls } = useLoft();
  const { search = '', material, archived } = rolls.filter;
  return (
    <Filters>
      <SearchField label="Search cloth" value={search} onChange={rolls.search} />
      <ChoiceChips<(typeof SHELVES)[number]['value']>
        scroll
        hideLabel
        label="Material"
        options={SHELVES}
        value={archived ? 'Archived' : material}
        onChange={(shelf) =>
          rolls.show(shelf === 'Archived' ? { search, archived: true } : { search, material: shelf })
        }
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
      actions={[{ label: 'Import rolls', icon: FileInput, onPress: () => go.navigate('ImportRolls') }]}
      add={{ label: 'Add roll', onPress: () => go.navigate('NewRoll') }}
    >
      <ClothFilters />
      <PagedList
        listing={rolls}
        renderItem={renderItem}
        empty={(filter) =>
          isFiltering(filter) ? (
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
