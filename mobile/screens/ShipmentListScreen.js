// The Shipments tab.
import { SHIPMENT_STATUS_NAMES, SHIPMENT_STATUSES } from '@cellhaul/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { GroupedList } from '../components/layout/GroupedList.js';
import { Screen } from '../components/layout/Screen.js';
import { Toolbar } from '../components/layout/Toolbar.js';
import { ShipmentRow } from '../components/shipments/ShipmentRow.js';
import { ChoiceChips } from '../components/ui/Chip.js';
import { SearchField } from '../components/ui/SearchField.js';
import { usePermission } from '../contexts/UserContext.js';
import { useShipmentList } from '../hooks/shipments.js';
import { useSearchText } from '../hooks/timers.js';
import { commonText } from '../locales/common.js';
import { shipmentText } from '../locales/shipments.js';

export function ShipmentListScreen() {
  const { search, ...searchField } = useSearchText();
  const [selectedStatus, setSelectedStatus] = useState();
  const query = useShipmentList({ search, status: selectedStatus });
  const createAction = usePermission('manageShipments') && {
    label: shipmentText.create,
    icon: 'add',
    onPress: () => router.navigate('/shipments/new'),
  };

  return (
    <Screen isTab title={shipmentText.title} updatedAt={query.updatedAt} actions={[createAction]}>
      <Toolbar>
        <SearchField label={shipmentText.search} {...searchField} />
        <ChoiceChips
          values={SHIPMENT_STATUSES}
          names={SHIPMENT_STATUS_NAMES}
          noneLabel={commonText.all}
          selectedValue={selectedStatus}
          onSelect={setSelectedStatus}
        />
      </Toolbar>
      <GroupedList
        query={query}
        isFiltered={Boolean(search || selectedStatus)}
        emptyState={{ icon: 'boat', title: shipmentText.empty, message: shipmentText.emptyHint, action: createAction }}
        renderItem={(shipment) => (
          <ShipmentRow shipment={shipment} onPress={() => router.navigate(`/shipments/${shipment.id}`)} />
        )}
      />
    </Screen>
  );
}
