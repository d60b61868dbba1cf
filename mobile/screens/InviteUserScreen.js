// Invites a user by e-mail, with a role.
import { invitationSchema } from '@cellhaul/domain';
import { FormScreen } from '../components/forms/FormScreen.js';
import { TextField } from '../components/forms/TextField.js';
import { EMAIL_INPUT_PROPS } from '../components/ui/TextInput.js';
import { RoleField } from '../components/users/RoleField.js';
import { useSchemaForm } from '../hooks/forms.js';
import { useUserMutations } from '../hooks/users.js';
import { signInText, userText } from '../locales/accounts.js';

export function InviteUserScreen() {
  const form = useSchemaForm(invitationSchema, { name: '', email: '', role: 'engineer' });
  const { inviteUser } = useUserMutations();

  return (
    <FormScreen
      title={userText.invite}
      form={form}
      submitLabel={userText.sendInvitation}
      onSubmit={inviteUser}
      getSavedMessage={({ email }) => userText.invited(email)}
    >
      <TextField name="name" label={userText.name} autoCapitalize="words" autoCorrect={false} />
      <TextField name="email" label={signInText.email} {...EMAIL_INPUT_PROPS} />
      <RoleField />
    </FormScreen>
  );
}
