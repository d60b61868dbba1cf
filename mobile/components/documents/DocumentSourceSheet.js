// Asks for a document's type, and whether it comes from a file or the camera.
import { DOCUMENT_TYPE_NAMES, UPLOADABLE_DOCUMENT_TYPES } from '@cellhaul/domain';
import { useState } from 'react';
import { useTask } from '../../hooks/queries.js';
import { photoText } from '../../locales/checklists.js';
import { documentText } from '../../locales/documents.js';
import { Sheet } from '../feedback/Sheet.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { Row } from '../ui/Row.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';

/** Calls the async `onSelect({ type, source })`, where `source` is 'file' or 'camera'. */
export function DocumentSourceSheet({
  title,
  initialType = UPLOADABLE_DOCUMENT_TYPES[0],
  onSelect,
  onClose,
  children,
}) {
  const [selectedType, setSelectedType] = useState(initialType);
  const selection = useTask((source) => onSelect({ type: selectedType, source }));

  function createButton(source, props) {
    return {
      ...props,
      isLoading: selection.isRunning && selection.argument === source,
      onPress: () => selection.run(source),
    };
  }
  const buttons = [
    createButton('camera', { label: photoText.takePhoto, icon: 'camera', tone: 'accent' }),
    createButton('file', { label: documentText.chooseFile, icon: 'folder-open' }),
  ];

  return (
    <Sheet title={title} footer={<ButtonRow buttons={buttons} />} onClose={onClose}>
      <Text isSecondary>{documentText.uploadHint}</Text>
      <Section>
        {UPLOADABLE_DOCUMENT_TYPES.map((type) => (
          <Row
            key={type}
            role="radio"
            isChecked={type === selectedType}
            title={DOCUMENT_TYPE_NAMES[type]}
            onPress={() => setSelectedType(type)}
          />
        ))}
      </Section>
      {children}
    </Sheet>
  );
}
