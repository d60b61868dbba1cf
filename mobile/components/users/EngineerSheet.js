// A bottom sheet that picks an engineer, showing each one's workload and last sync.
import { useCurrentTime } from '../../hooks/timers.js';
import { useUserList } from '../../hooks/users.js';
import { userText } from '../../locales/accounts.js';
import { assignmentText, unitText } from '../../locales/units.js';
import { joinDetails } from '../../utils/formatting.js';
import { SearchSheet } from '../feedback/SearchSheet.js';
import { Notice } from '../ui/Notice.js';
import { Row } from '../ui/Row.js';
import { Section } from '../ui/Section.js';

const ACTIVE_ENGINEERS = { role: 'engineer', active: true };

/** `getWarning(engineer, currentTime)` is shown for each engineer of `assignedIds`. */
export function EngineerSheet({
  selectedId,
  assignedIds = [selectedId],
  getWarning = assignmentText.reassignmentWarning,
  onSelect,
  onClose,
}) {
  const currentTime = useCurrentTime();

  function renderChoice(engineer) {
    const selectEngineer = () => {
      onClose();
      onSelect(engineer);
    };
    const detail =
      engineer &&
      joinDetails(
        userText.openAssignments(engineer.openAssignmentCount),
        userText.lastSynced(engineer.lastActiveAt, currentTime),
      );
    return (
      <Row
        role="radio"
        isChecked={selectedId === (engineer?.id ?? null)}
        title={engineer?.name ?? unitText.unassigned}
        detail={detail}
        onPress={selectEngineer}
      />
    );
  }

  function renderHeader(engineers) {
    const assignedEngineers = engineers.filter(({ id }) => assignedIds.includes(id));
    return (
      <>
        {assignedEngineers.map((engineer) => (
          <Notice key={engineer.id} tone="warning" message={getWarning(engineer, currentTime)} />
        ))}
        <Section>{renderChoice(null)}</Section>
      </>
    );
  }

  return (
    <SearchSheet
      title={assignmentText.title}
      searchLabel={assignmentText.search}
      useList={useUserList}
      filters={ACTIVE_ENGINEERS}
      emptyState={{ icon: 'people', ...assignmentText.empty }}
      renderHeader={renderHeader}
      renderItem={renderChoice}
      onClose={onClose}
    />
  );
}
