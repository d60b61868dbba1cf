// Scans one unit after another into a session, with a running count, the last scan's outcome, and undo.
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/design.js';
import { scanSessionText } from '../../locales/bulkActions.js';
import { ScreenWakeLock } from '../layout/ScreenWakeLock.js';
import { BadgeRow } from '../ui/Badge.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { Card } from '../ui/Card.js';
import { Notice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';
import { CodeScanner } from './CodeScanner.js';
import { ScanListSheet } from './ScanListSheet.js';
import { useScanRecorder } from './useScanRecorder.js';

/** `children` are badges beside the count, and `reviewContent` appears above the list of scans. */
export function ContinuousScanner({
  title,
  session,
  resolveScan,
  countLabel = scanSessionText.scanCount(session.scans.length),
  reviewContent,
  isPaused,
  finishButton,
  children,
}) {
  const { notice, isBusy, recordCode, undoLastScan } = useScanRecorder(session, resolveScan);
  const [isReviewing, setIsReviewing] = useState(false);
  // While a code is being looked up, Undo would remove the scan before it, and Finish would omit it.
  const isDisabled = isBusy || session.scans.length === 0;

  function openReview() {
    Keyboard.dismiss();
    setIsReviewing(true);
  }

  return (
    <>
      <ScreenWakeLock />
      <CodeScanner
        title={title}
        actions={[{ label: scanSessionText.review, icon: 'list', onPress: openReview }]}
        isBusy={isBusy}
        isPaused={isPaused || isReviewing}
        onCode={recordCode}
      >
        <Card style={styles.card}>
          <Notice {...notice} />
          <BadgeRow>
            <Text variant="heading">{countLabel}</Text>
            {children}
          </BadgeRow>
          <ButtonRow
            buttons={[
              { label: scanSessionText.undo, icon: 'arrow-undo', tone: 'neutral', isDisabled, onPress: undoLastScan },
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
