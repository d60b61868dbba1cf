// Scans one unit after another into a session, with a running count, distinct feedback for each outcome, and undo.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/design.js';
import { useAdapters } from '../../contexts/AppContext.js';
import { useTask } from '../../hooks/queries.js';
import { scanSessionText } from '../../locales/bulkActions.js';
import { BadgeRow } from '../ui/Badge.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { Card } from '../ui/Card.js';
import { Notice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';
import { CodeScanner } from './CodeScanner.js';
import { ScanListSheet } from './ScanListSheet.js';

const IDLE_NOTICE = { icon: 'scan', message: scanSessionText.hint };

/**
 * `resolveScan(code)` returns a scan, which a `warning` marks as wrong but still stores, or `{ label, refusal }`.
 * `children` are badges beside the count, and `reviewContent` appears above the list of scans.
 */
export function ContinuousScanner({
  title,
  session,
  resolveScan,
  countLabel,
  reviewContent,
  isPaused,
  finishButton,
  children,
}) {
  const { haptics, keepAwake } = useAdapters();
  const [notice, setNotice] = useState(IDLE_NOTICE);
  const [isReviewing, setIsReviewing] = useState(false);
  const { scans, addScan, removeScans } = session;
  keepAwake.useKeepAwake();

  function showProblem(label, reason) {
    haptics.signalError();
    setNotice({ tone: 'danger', icon: 'close-circle', message: scanSessionText.problem(label, reason) });
  }

  const scanning = useTask(async (code) => {
    const scan = await resolveScan(code);
    if (scan.refusal) return showProblem(scan.label, scan.refusal);

    const isNew = await addScan(scan);
    if (!isNew) {
      haptics.signalWarning();
      return setNotice({ tone: 'warning', icon: 'repeat', message: scanSessionText.repeated(scan.label) });
    }
    if (scan.warning) return showProblem(scan.label, scan.warning);
    haptics.signalSuccess();
    setNotice({ tone: 'success', icon: 'checkmark-circle', message: scanSessionText.added(scan.label) });
  });

  const undo = useTask(async () => {
    await removeScans(scans.slice(-1));
    setNotice({ icon: 'arrow-undo', message: scanSessionText.removed(scans.at(-1).label) });
  });

  const isDisabled = scans.length === 0;
  const reviewAction = { label: scanSessionText.review, icon: 'list', onPress: () => setIsReviewing(true) };
  return (
    <>
      <CodeScanner title={title} actions={[reviewAction]} isPaused={isPaused || isReviewing} onCode={scanning.run}>
        <Card style={styles.card}>
          <Notice {...notice} />
          <BadgeRow>
            <Text variant="heading">{countLabel ?? scanSessionText.scanCount(scans.length)}</Text>
            {children}
          </BadgeRow>
          <ButtonRow
            buttons={[
              { label: scanSessionText.undo, icon: 'arrow-undo', tone: 'neutral', isDisabled, onPress: undo.run },
              { label: scanSessionText.finish, isDisabled, ...finishButton },
            ]}
          />
        </Card>
      </CodeScanner>
      {isReviewing && (
        <ScanListSheet session={session} onClose={() => setIsReviewing(false)}>
          {reviewContent}
        </ScanListSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.medium },
});
