// Reports the result of an action on many units: a toast, or a sheet that says which units were refused and why.
import { router } from 'expo-router';
import { useState } from 'react';
import { useAdapters } from '../../contexts/AppContext.js';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useSheet } from '../../hooks/sheets.js';
import { bulkActionText } from '../../locales/bulkActions.js';
import { commonText } from '../../locales/common.js';
import { unitText } from '../../locales/units.js';
import { sortItems } from '../../utils/collections.js';
import { Sheet } from '../feedback/Sheet.js';
import { GroupedList } from '../layout/GroupedList.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';
import { Row } from '../ui/Row.js';

function RefusalRow({ refusal, isOpened, onOpen }) {
  return (
    <Row
      icon="close-circle"
      tone="danger"
      title={refusal.serial ?? unitText.title}
      titleVariant="code"
      badge={isOpened && <Badge label={bulkActionText.opened} tone="neutral" icon="eye" />}
      detail={refusal.message}
      onPress={refusal.unitId && (() => onOpen(refusal))}
    />
  );
}

function BulkResultSheet({ succeededUnitIds, refusals, onClose }) {
  const succeededCount = succeededUnitIds.length;
  const [openedUnitIds, setOpenedUnitIds] = useState([]);

  function openUnit({ unitId, code }) {
    setOpenedUnitIds([...openedUnitIds, unitId]);
    router.navigate(code === 'CHECKLIST_INCOMPLETE' ? `/units/${unitId}/checklist?isBlocked=true` : `/units/${unitId}`);
  }

  return (
    <Sheet
      isFullHeight
      title={bulkActionText.refused(refusals.length)}
      footer={<Button label={commonText.done} onPress={onClose} />}
      onClose={onClose}
    >
      <GroupedList
        query={{ data: sortItems(refusals, ({ message }) => message) }}
        header={
          succeededCount > 0 && (
            <Notice tone="success" icon="checkmark-circle" message={bulkActionText.succeeded(succeededCount)} />
          )
        }
        getKey={({ unitId, serial }) => unitId ?? serial}
        renderItem={(refusal) => (
          <RefusalRow refusal={refusal} isOpened={openedUnitIds.includes(refusal.unitId)} onOpen={openUnit} />
        )}
      />
    </Sheet>
  );
}

/** Render `resultSheet`. `showResult({ succeededUnitIds, refusals })` returns true when no unit was refused. */
export function useBulkResult() {
  const { sheet, openSheet } = useSheet();
  const { showSuccess } = useFeedback();
  const { haptics } = useAdapters();

  function showResult(result) {
    if (result.refusals.length === 0) {
      showSuccess(bulkActionText.succeeded(result.succeededUnitIds.length));
      return true;
    }
    haptics.signalWarning();
    openSheet(BulkResultSheet, result);
    return false;
  }

  return { resultSheet: sheet, showResult };
}
