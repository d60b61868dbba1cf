// Lists a session's scans, latest first, and removes one or all of them.
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useTask } from '../../hooks/queries.js';
import { scanSessionText } from '../../locales/bulkActions.js';
import { Sheet } from '../feedback/Sheet.js';
import { GroupedList } from '../layout/GroupedList.js';
import { Button, IconButton } from '../ui/Button.js';
import { Row } from '../ui/Row.js';

export function ScanListSheet({ session: { scans, removeScans }, onClose, children }) {
  const { askConfirmation } = useFeedback();
  const removal = useTask(removeScans);

  async function clearScans() {
    if (await askConfirmation(scanSessionText.clearQuestion)) removal.run(scans);
  }

  function renderScan(scan) {
    const control = (
      <IconButton
        label={scanSessionText.removeScan(scan.label)}
        icon="remove-circle-outline"
        onPress={() => removal.run([scan])}
      />
    );
    const status = scan.warning ? { icon: 'alert-circle', tone: 'danger' } : { icon: 'checkmark', tone: 'success' };
    return <Row {...status} title={scan.label} titleVariant="code" detail={scan.warning} control={control} />;
  }

  const footer = scans.length > 0 && <Button label={scanSessionText.clear} tone="danger" onPress={clearScans} />;
  return (
    <Sheet isFullHeight title={scanSessionText.scanCount(scans.length)} footer={footer} onClose={onClose}>
      <GroupedList
        query={{ data: [...scans].reverse() }}
        header={children}
        emptyState={{ icon: 'scan', title: scanSessionText.noScans }}
        renderItem={renderScan}
      />
    </Sheet>
  );
}
