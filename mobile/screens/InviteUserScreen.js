// Invites a user by e-mail, with a role.
import { invitationSchema } from '@cellhaul/domain';
import { FormScreen } from '../components/forms/FormScreen.js';
import { TextField } from '../components/forms/TextField.js';
import { EMAIL_INPUT_PROPS } from '../components/ui/TextInput.js';
import { RoleField } from '../components/users/RoleField.js';
import { useFeedback } from '../contexts/FeedbackContext.js';
import { useSchemaForm } from '../hooks/forms.js';
import { useUserMutations } from '../hooks/users.js';
import { signInText, userText } from '../locales/accounts.js';
import { navigateBack } from '../utils/navigation.js';

export function InviteUserScreen() {
  const form = useSchemaForm(invitationSchema, { name: '', email: '', role: 'engineer' });
  const { inviteUser } = useUserMutations();
  const { showSuccess } = useFeedback();

  function closeForm({ email }) {
    showSuccess(userText.invited(email));
    navigateBack();
  }

  return (
    <FormScreen
      title={userText.invite}
      form={form}
      submitLabel={userText.sendInvitation}
      onSubmit={inviteUser}
      onSaved={closeForm}
    >
      <TextField name="name" label={userText.name} autoCapitalize="words" autoCorrect={false} />
      <TextField name="email" label={signInText.email} {...EMAIL_INPUT_PROPS} />
      <RoleField />
    </FormScreen>
  );
}
