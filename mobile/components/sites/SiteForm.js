// The form for creating or editing a site.
import { createTypedNumberSchema, requireCoordinatePair, siteFieldsSchema } from '@cellhaul/domain';
import { useAdapters } from '../../contexts/AppContext.js';
import { useSchemaForm } from '../../hooks/forms.js';
import { useTask } from '../../hooks/queries.js';
import { checkpointText } from '../../locales/shipments.js';
import { siteText } from '../../locales/sites.js';
import { COORDINATE_DECIMALS } from '../../utils/formatting.js';
import { FormScreen } from '../forms/FormScreen.js';
import { NumberField, TextField } from '../forms/TextField.js';
import { Button } from '../ui/Button.js';

const COORDINATE_NAMES = ['latitude', 'longitude'];

const formSchema = requireCoordinatePair(
  siteFieldsSchema.extend({
    latitude: createTypedNumberSchema(siteFieldsSchema.shape.latitude),
    longitude: createTypedNumberSchema(siteFieldsSchema.shape.longitude),
  }),
);

export function SiteForm({ site, ...screenProps }) {
  const { location } = useAdapters();
  const form = useSchemaForm(formSchema, {
    name: site?.name ?? '',
    region: site?.region ?? '',
    latitude: String(site?.latitude ?? ''),
    longitude: String(site?.longitude ?? ''),
  });

  const locating = useTask(async () => {
    const position = await location.getPosition();
    for (const name of COORDINATE_NAMES) {
      form.setValue(name, position[name].toFixed(COORDINATE_DECIMALS), { shouldDirty: true });
    }
    form.clearErrors(COORDINATE_NAMES);
  });

  return (
    <FormScreen form={form} {...screenProps}>
      <TextField name="name" label={siteText.name} autoCapitalize="words" />
      <TextField name="region" label={siteText.region} autoCapitalize="words" />
      <NumberField name="latitude" label={siteText.latitude} isOptional isSigned />
      <NumberField name="longitude" label={siteText.longitude} hint={siteText.coordinateHint} isOptional isSigned />
      <Button
        label={checkpointText.usePosition}
        icon="locate"
        tone="accent"
        isLoading={locating.isRunning}
        onPress={locating.run}
      />
    </FormScreen>
  );
}
