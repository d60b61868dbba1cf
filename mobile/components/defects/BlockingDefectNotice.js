// Says that a unit cannot advance, and leads to the first defect that blocks it.
import { isBlockingAdvance } from '@cellhaul/domain';
import { router } from 'expo-router';
import { defectText } from '../../locales/defects.js';
import { Notice } from '../ui/Notice.js';

export function BlockingDefectNotice({ unit }) {
  const defects = unit.defects.filter(isBlockingAdvance);
  if (defects.length === 0 || unit.archivedAt) return null;
  return (
    <Notice
      tone="danger"
      icon="warning"
      message={defectText.blockedBy(defects.length)}
      onPress={() => router.navigate(`/units/${unit.id}/defects/${defects[0].id}`)}
    />
  );
}
