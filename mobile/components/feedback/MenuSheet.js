// A bottom sheet of choices, which closes when one is pressed.
import { Row } from '../ui/Row.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';
import { Sheet } from './Sheet.js';

/** `choices` are Row props; falsy elements are omitted. */
export function MenuSheet({ title, message, choices, onClose }) {
  function handleChoice(choice) {
    onClose();
    choice.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {message && <Text isSecondary>{message}</Text>}
      <Section>
        {choices.filter(Boolean).map((choice) => (
          <Row key={choice.title} {...choice} onPress={() => handleChoice(choice)} />
        ))}
      </Section>
    </Sheet>
  );
}
