// The manager and the client's representative sign once for a site's ready units.
import { acceptanceSchema } from '@cellhaul/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { SignatureField } from '../components/acceptance/SignatureField.js';
import { Sheet } from '../components/feedback/Sheet.js';
import { FormScreen } from '../components/forms/FormScreen.js';
import { TextField } from '../components/forms/TextField.js';
import { QueryScreen } from '../components/layout/QueryScreen.js';
import { Screen } from '../components/layout/Screen.js';
import { ScrollContent } from '../components/layout/ScrollContent.js';
import { Button } from '../components/ui/Button.js';
import { Card } from '../components/ui/Card.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { Text } from '../components/ui/Text.js';
import { useCurrentUser } from '../contexts/UserContext.js';
import { isAwaitingAcceptance, useAcceptanceMutations, useSiteHandover } from '../hooks/acceptances.js';
import { useSchemaForm } from '../hooks/forms.js';
import { useSheet } from '../hooks/sheets.js';
import { acceptanceText } from '../locales/acceptances.js';
import { formatShortList } from '../locales/common.js';

const MAX_LISTED_SERIAL_COUNT = 12;

const formSchema = acceptanceSchema.omit({ handovers: true });

function StatementCard({ site, serials }) {
  const { sheet, openSheet } = useSheet();
  const clientOrganisation = useWatch({ name: 'clientOrganisation' });
  const showAllSerials = () =>
    openSheet(Sheet, { title: site.name, children: <Text variant="code">{serials.join(', ')}</Text> });
  return (
    <Card>
      <Text variant="heading">{site.name}</Text>
      <Text isSecondary>{acceptanceText.statement(clientOrganisation.trim())}</Text>
      <Text variant="code">{formatShortList(serials, MAX_LISTED_SERIAL_COUNT)}</Text>
      {serials.length > MAX_LISTED_SERIAL_COUNT && (
        <Button label={acceptanceText.showAllUnits} tone="neutral" onPress={showAllSerials} />
      )}
      {sheet}
    </Card>
  );
}

function AcceptanceForm({ site, units }) {
  const { name: managerName } = useCurrentUser();
  const { signAcceptance } = useAcceptanceMutations(site);
  // The list is fixed when the form opens, so that a refetch cannot change what is being signed for.
  const [listedUnits] = useState(() => units.filter(isAwaitingAcceptance));
  const form = useSchemaForm(formSchema, {
    managerName,
    managerSignature: null,
    clientName: '',
    clientOrganisation: '',
    clientSignature: null,
  });

  if (listedUnits.length === 0) {
    return (
      <Screen title={acceptanceText.title}>
        <ScrollContent>
          <EmptyState icon="ribbon" {...acceptanceText.empty} />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <FormScreen
      title={acceptanceText.title}
      form={form}
      submitLabel={acceptanceText.confirm(listedUnits.length)}
      getSavedMessage={() => acceptanceText.signed}
      onSubmit={(fields) => signAcceptance(listedUnits, fields)}
    >
      <StatementCard site={site} serials={listedUnits.map(({ serial }) => serial)} />
      <TextField name="managerName" label={acceptanceText.managerName} autoCapitalize="words" autoCorrect={false} />
      <SignatureField name="managerSignature" label={acceptanceText.managerSignature} />
      <TextField name="clientName" label={acceptanceText.clientName} autoCapitalize="words" autoCorrect={false} />
      <TextField name="clientOrganisation" label={acceptanceText.clientOrganisation} autoCapitalize="words" />
      <SignatureField name="clientSignature" label={acceptanceText.clientSignature} />
    </FormScreen>
  );
}

export function SiteAcceptanceScreen() {
  const query = useSiteHandover(useLocalSearchParams().siteId);
  return (
    <QueryScreen title={acceptanceText.title} query={query}>
      {({ site, units }) => <AcceptanceForm site={site} units={units} />}
    </QueryScreen>
  );
}
