// Changes a user's name and, for an admin, their role.
import { userChangesSchema } from '@cellhaul/domain';
import { useLocalSearchParams } from 'expo-router';
import { FormScreen } from '../components/forms/FormScreen.js';
import { TextField } from '../components/forms/TextField.js';
import { QueryScreen } from '../components/layout/QueryScreen.js';
import { RoleField } from '../components/users/RoleField.js';
import { usePermission } from '../contexts/UserContext.js';
import { useSchemaForm } from '../hooks/forms.js';
import { useUser, useUserMutations } from '../hooks/users.js';
import { userText } from '../locales/accounts.js';

function UserForm({ user }) {
  const form = useSchemaForm(userChangesSchema, { name: user.name, role: user.role });
  const { updateUser } = useUserMutations();
  const canChangeRole = usePermission('changeRoles');
  return (
    <FormScreen title={userText.edit} form={form} onSubmit={(_values, changes) => updateUser(user, changes)}>
      <TextField name="name" label={userText.name} autoCapitalize="words" autoCorrect={false} />
      {canChangeRole && <RoleField />}
    </FormScreen>
  );
}

export function EditUserScreen() {
  const query = useUser(useLocalSearchParams().userId);
  return (
    <QueryScreen title={userText.edit} query={query}>
      {(user) => <UserForm user={user} />}
    </QueryScreen>
  );
}
