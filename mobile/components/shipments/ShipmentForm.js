// The form for creating or editing a shipment.
import { shipmentFieldsSchema } from '@cellhaul/domain';
import { useSchemaForm } from '../../hooks/forms.js';
import { shipmentText } from '../../locales/shipments.js';
import { DateField } from '../forms/DateField.js';
import { FormScreen } from '../forms/FormScreen.js';
import { TextField } from '../forms/TextField.js';
import { SiteField } from '../sites/SiteField.js';
import { SERIAL_INPUT_PROPS } from '../ui/TextInput.js';

export function ShipmentForm({ shipment, ...screenProps }) {
  const form = useSchemaForm(shipmentFieldsSchema, {
    reference: shipment?.reference ?? '',
    origin: shipment?.origin ?? '',
    destination: shipment?.destination ?? '',
    destinationSiteId: shipment?.destinationSiteId ?? null,
    eta: shipment?.eta ?? null,
  });

  function fillDestination(site) {
    if (site && !form.getValues('destination')) form.setValue('destination', site.name, { shouldValidate: true });
  }

  return (
    <FormScreen form={form} {...screenProps}>
      <TextField name="reference" label={shipmentText.reference} {...SERIAL_INPUT_PROPS} />
      <TextField name="origin" label={shipmentText.origin} autoCapitalize="words" />
      <SiteField
        name="destinationSiteId"
        label={shipmentText.destinationSite}
        initialSiteName={shipment?.destinationSiteName}
        onSelect={fillDestination}
      />
      <TextField name="destination" label={shipmentText.destination} autoCapitalize="words" />
      <DateField name="eta" label={shipmentText.eta} isOptional />
    </FormScreen>
  );
}
