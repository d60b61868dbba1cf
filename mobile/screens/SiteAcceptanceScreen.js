// The manager and the client's representative sign once for a site's ready units.
import { acceptanceSchema } from '@cellhaul/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { EMPTY_SIGNATURE, SignatureField } from '../components/acceptance/SignatureField.js';
import { FormScreen } from '../components/forms/FormScreen.js';
import { TextField } from '../components/forms/TextField.js';
import { QueryScreen } from '../components/layout/QueryScreen.js';
import { Card } from '../components/ui/Card.js';
import { Text } from '../components/ui/Text.js';
import { useCurrentUser } from '../contexts/UserContext.js';
import { isAwaitingAcceptance, useAcceptanceMutations, useSiteHandover } from '../hooks/acceptances.js';
import { useSchemaForm } from '../hooks/forms.js';
import { acceptanceText } from '../locales/acceptances.js';

const formSchema = acceptanceSchema.omit({ handovers: true });

function AcceptanceForm({ site, units }) {
  const { name: managerName } = useCurrentUser();
  const { signAcceptance } = useAcceptanceMutations(site);
  // The list is fixed when the form opens, so that a refetch cannot change what is being signed for.
  const [listedUnits] = useState(() => units.filter(isAwaitingAcceptance));
  const form = useSchemaForm(formSchema, {
    managerName,
    managerSignature: EMPTY_SIGNATURE,
    clientName: '',
    clientOrganisation: '',
    clientSignature: EMPTY_SIGNATURE,
  });

  return (
    <FormScreen
      title={acceptanceText.title}
      form={form}
      submitLabel={acceptanceText.confirm(listedUnits.length)}
      getSavedMessage={() => acceptanceText.signed}
      onSubmit={(fields) => signAcceptance(listedUnits, fields)}
    >
      <Card>
        <Text variant="heading">{site.name}</Text>
        <Text isSecondary>{acceptanceText.statement(listedUnits.length)}</Text>
        <Text variant="code">{listedUnits.map(({ serial }) => serial).join(', ')}</Text>
      </Card>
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
