import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PanelFilter, PanelRow } from '../../data/queries/panels';
import type { Listing } from '../../stores/listing';
import { SearchField, SPACE } from '../../ui';

const LINE = { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm } as const;
const FILL = { flex: 1 };

interface PanelSearchProps {
  listing: Listing<PanelRow, PanelFilter>;
  /** A button, which shares the field's line to leave more of the screen to the panels. */
  children: ReactNode;
}

export const PanelSearch = observer(function PanelSearch({ listing, children }: PanelSearchProps) {
  return (
    <View style={LINE}>
      <View style={FILL}>
        <SearchField label="Search panels" value={listing.filter.search ?? ''} onChange={listing.search} />
      </View>
      {children}
    </View>
  );
});
