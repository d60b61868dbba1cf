// Prints QR labels for units, on the chosen paper size.
import { LABEL_PAPER_SIZES } from '@cellhaul/domain';
import { useLabelPrinter } from '../../hooks/bulkActions.js';
import { useTask } from '../../hooks/queries.js';
import { labelText } from '../../locales/bulkActions.js';
import { Sheet } from '../feedback/Sheet.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { Text } from '../ui/Text.js';

export function LabelSheet({ units, onClose }) {
  const printLabels = useLabelPrinter();
  const printing = useTask(async (paperSize) => {
    await printLabels(units, paperSize);
    onClose();
  });

  const buttons = LABEL_PAPER_SIZES.map((paperSize) => ({
    label: labelText.paperSizes[paperSize],
    tone: 'accent',
    isLoading: printing.isRunning && printing.argument === paperSize,
    onPress: () => printing.run(paperSize),
  }));
  return (
    <Sheet title={labelText.print} footer={<ButtonRow buttons={buttons} />} onClose={onClose}>
      <Text isSecondary>{labelText.scaleHint}</Text>
    </Sheet>
  );
}
