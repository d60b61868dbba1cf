// Leads to advancing a load's stored units to Dispatched, which no status change does.
import { canMoveIntoStage } from '@cellhaul/domain';
import { useCurrentUser } from '../../contexts/UserContext.js';
import { useSelectionOpener } from '../../hooks/bulkActions.js';
import { statusChangeText } from '../../locales/shipments.js';
import { Notice } from '../ui/Notice.js';

export function DispatchNotice({ units }) {
  const canDispatch = canMoveIntoStage(useCurrentUser(), 'Dispatched');
  const openSelection = useSelectionOpener();
  const storedUnits = units.filter(({ stage }) => stage === 'WarehouseStored');
  if (storedUnits.length === 0) return null;

  if (!canDispatch) return <Notice tone="warning" message={statusChangeText.needsDispatch(storedUnits.length)} />;
  return (
    <Notice
      tone="warning"
      message={statusChangeText.dispatch(storedUnits.length)}
      onPress={() => openSelection(storedUnits)}
    />
  );
}
