// The role field of a user form, with what the selected role may do.
import { ROLE_NAMES, ROLES } from '@cellhaul/domain';
import { useWatch } from 'react-hook-form';
import { userText } from '../../locales/accounts.js';
import { PickerField } from '../forms/PickerField.js';

const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_NAMES[role] }));

export function RoleField() {
  const role = useWatch({ name: 'role' });
  return <PickerField name="role" label={userText.role} hint={userText.roleHints[role]} options={ROLE_OPTIONS} />;
}
