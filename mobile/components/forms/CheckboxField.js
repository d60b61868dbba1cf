// A yes-or-no field, bound to the enclosing form by `name`.
import { useController } from 'react-hook-form';
import { Row } from '../ui/Row.js';
import { Section } from '../ui/Section.js';

export function CheckboxField({ name, label, hint }) {
  const { field } = useController({ name });
  return (
    <Section>
      <Row
        role="checkbox"
        isChecked={field.value}
        title={label}
        detail={hint}
        onPress={() => field.onChange(!field.value)}
      />
    </Section>
  );
}
