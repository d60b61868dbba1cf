// Records where a shipment is. A checkpoint that changes the status is confirmed like any status change.
import {
  checkpointSchema,
  findStatusChangeRefusal,
  getCheckpointStatus,
  SHIPMENT_STATUS_NAMES,
  SHIPMENT_STATUSES,
} from '@cellhaul/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { DateField } from '../components/forms/DateField.js';
import { ChoiceField } from '../components/forms/Field.js';
import { FormScreen } from '../components/forms/FormScreen.js';
import { PickerField } from '../components/forms/PickerField.js';
import { TextField } from '../components/forms/TextField.js';
import { QueryScreen } from '../components/layout/QueryScreen.js';
import { StatusChangeSheet } from '../components/shipments/StatusChangeSheet.js';
import { useAdapters } from '../contexts/AppContext.js';
import { useSchemaForm } from '../hooks/forms.js';
import { useTask } from '../hooks/queries.js';
import { useShipment, useShipmentMutations } from '../hooks/shipments.js';
import { commonText } from '../locales/common.js';
import { checkpointText } from '../locales/shipments.js';
import { formatCoordinates } from '../utils/formatting.js';

// No transition leads to Planned, so a checkpoint with it leaves any status as it is, even when it syncs late.
const KEEP_STATUS = 'Planned';

function PositionField() {
  const { location } = useAdapters();
  const { setValue } = useFormContext();
  const [latitude, longitude] = useWatch({ name: ['latitude', 'longitude'] });

  function setPosition(position) {
    for (const name of ['latitude', 'longitude']) setValue(name, position?.[name] ?? null, { shouldDirty: true });
  }
  const locating = useTask(async () => setPosition(await location.getPosition()));

  return (
    <ChoiceField
      label={checkpointText.position}
      isOptional
      icon="locate"
      text={latitude !== null && formatCoordinates({ latitude, longitude })}
      placeholder={locating.isRunning ? checkpointText.locating : checkpointText.usePosition}
      onPress={locating.run}
      onClear={() => setPosition(null)}
    />
  );
}

function StatusField({ shipment }) {
  const [at, selectedStatus] = useWatch({ name: ['at', 'status'] });
  const isIgnored = selectedStatus !== KEEP_STATUS && !getCheckpointStatus(shipment, { at, status: selectedStatus });
  const nextStatuses = SHIPMENT_STATUSES.filter((status) => !findStatusChangeRefusal(shipment, status));
  const options = [
    { value: KEEP_STATUS, label: checkpointText.keepStatus(shipment.status) },
    ...nextStatuses.map((status) => ({ value: status, label: SHIPMENT_STATUS_NAMES[status] })),
  ];
  const hint = isIgnored && checkpointText.statusIgnored;
  return <PickerField name="status" label={checkpointText.status} hint={hint} options={options} />;
}

function CheckpointForm({ shipment }) {
  const { addCheckpoint } = useShipmentMutations();
  const [confirmation, setConfirmation] = useState(null);
  const [at] = useState(() => new Date().toISOString());
  const status = getCheckpointStatus(shipment, { at }) ?? KEEP_STATUS;
  const form = useSchemaForm(checkpointSchema, { location: '', at, latitude: null, longitude: null, note: '', status });

  async function saveCheckpoint(fields) {
    Keyboard.dismiss();
    const newStatus = getCheckpointStatus(shipment, fields);
    const isConfirmed = !newStatus || (await new Promise((resolve) => setConfirmation({ newStatus, resolve })));
    setConfirmation(null);
    return isConfirmed && addCheckpoint(shipment, fields);
  }

  return (
    <FormScreen
      isQueued
      title={checkpointText.add}
      form={form}
      submitLabel={checkpointText.save}
      onSubmit={saveCheckpoint}
      getSavedMessage={() => checkpointText.saved}
    >
      <TextField name="location" label={checkpointText.location} hint={checkpointText.locationHint} />
      <PositionField />
      <DateField name="at" mode="datetime" label={checkpointText.time} isPastOnly />
      <StatusField shipment={shipment} />
      <TextField name="note" label={commonText.note} isOptional multiline />
      {confirmation && (
        <StatusChangeSheet
          shipmentId={shipment.id}
          status={confirmation.newStatus}
          onConfirm={() => confirmation.resolve(true)}
          onClose={() => confirmation.resolve(false)}
        />
      )}
    </FormScreen>
  );
}

export function AddCheckpointScreen() {
  const query = useShipment(useLocalSearchParams().shipmentId);
  return (
    <QueryScreen title={checkpointText.add} query={query}>
      {(shipment) => <CheckpointForm shipment={shipment} />}
    </QueryScreen>
  );
}
