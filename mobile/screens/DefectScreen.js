// One defect: what is wrong, its photos, and who reported, resolved and closed it.
import { useLocalSearchParams } from 'expo-router';
import { DefectActions } from '../components/defects/DefectActions.js';
import { DefectBadges } from '../components/defects/DefectSection.js';
import { Screen } from '../components/layout/Screen.js';
import { QueryContent } from '../components/layout/ScrollContent.js';
import { PhotoStrip } from '../components/photos/PhotoStrip.js';
import { Card, CardActions } from '../components/ui/Card.js';
import { Notice } from '../components/ui/Notice.js';
import { Text } from '../components/ui/Text.js';
import { Timeline } from '../components/ui/Timeline.js';
import { useDefectMutations } from '../hooks/defects.js';
import { useTask } from '../hooks/queries.js';
import { useUnitRecord } from '../hooks/units.js';
import { photoText } from '../locales/checklists.js';
import { defectText } from '../locales/defects.js';
import { joinDetails } from '../utils/formatting.js';

function listDefectEvents(defect) {
  const { closedAt, closedByName, resolvedAt, resolvedByName, resolutionNote, reportedAt, reportedByName } = defect;
  const events = [
    {
      title: defectText.statuses.Closed,
      icon: 'checkmark-done',
      tone: 'success',
      at: closedAt,
      byUserName: closedByName,
    },
    {
      title: defectText.statuses.Resolved,
      icon: 'build',
      tone: 'accent',
      at: resolvedAt,
      byUserName: resolvedByName,
      note: resolutionNote,
    },
    { title: defectText.reportedEvent, icon: 'warning', tone: 'warning', at: reportedAt, byUserName: reportedByName },
  ];
  return events.filter(({ at }) => at).map((event) => ({ ...event, id: event.title }));
}

function DefectDetail({ unit, templateItems, record: defect }) {
  const { addPhotos } = useDefectMutations(unit);
  const photoCapture = useTask((source) => addPhotos(defect, source));
  const item = templateItems.find(({ id }) => id === defect.itemId);
  const photoActions = [
    { label: photoText.takePhoto, icon: 'camera-outline', onPress: () => photoCapture.run('camera') },
    { label: photoText.chooseFromLibrary, icon: 'images-outline', onPress: () => photoCapture.run('library') },
  ];

  return (
    <>
      <Card>
        <DefectBadges defect={defect} />
        <Text selectable variant="screenTitle">
          {defect.description}
        </Text>
        <Text variant="detail" isSecondary>
          {joinDetails(unit.serial, item?.text)}
        </Text>
        <PhotoStrip photoUrls={defect.photoUrls} />
        {!unit.archivedAt && <CardActions actions={photoActions} />}
      </Card>
      {defect.isBlocking && defect.status === 'Resolved' && <Notice message={defectText.awaitingClosure} />}
      <Timeline title={defectText.history} events={listDefectEvents(defect)} />
    </>
  );
}

export function DefectScreen() {
  const { unitId, defectId } = useLocalSearchParams();
  const query = useUnitRecord({ unitId, listName: 'defects', recordId: defectId, notFoundCode: 'DEFECT_NOT_FOUND' });
  const { unit, record: defect } = query.data ?? {};
  return (
    <Screen
      title={defectText.detailTitle}
      updatedAt={query.updatedAt}
      footer={defect && !unit.archivedAt && <DefectActions unit={unit} defect={defect} />}
    >
      <QueryContent query={query}>{(data) => <DefectDetail {...data} />}</QueryContent>
    </Screen>
  );
}
