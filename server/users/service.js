// Invites users, and changes their names, roles and active state.
import { ApiError, canManageUser, hasPermission } from '@cellhaul/domain';
import { getChangedValues } from '../audit/changes.js';
import { insertAuditRecords } from '../audit/queries.js';
import { deleteUserSessions } from '../auth/queries.js';
import { createUnitListEvent, createUserEvent } from '../events/events.js';
import { ALL_UNITS_ROOM } from '../events/rooms.js';
import { createInvitationMessage } from '../mail/messages.js';
import { findUser, hasActiveAdmin, insertUser, listUserPage, lockUserChanges, updateUserRow } from './queries.js';

const AUDITED_FIELDS = ['email', 'name', 'role', 'active'];

function createAuditRecord(action, oldUser, newUser) {
  return { action, recordId: newUser.id, subject: newUser.name, ...getChangedValues(oldUser, newUser, AUDITED_FIELDS) };
}

export function createInvitationAuditRecord(invitedUser) {
  return createAuditRecord('user.invite', {}, invitedUser);
}

export function listUsers(database, { user, ...filters }) {
  return listUserPage(database, { ...filters, isLimitedToEngineers: !hasPermission(user, 'manageUsers') });
}

export async function getUser(database, { userId }) {
  const user = await findUser(database, userId);
  if (!user) throw new ApiError('USER_NOT_FOUND');
  return user;
}

export async function inviteUser(transaction, { user, email, name, role }, { mailer }) {
  const invitedUser = await insertUser(transaction, { email, name, role });
  await insertAuditRecords(transaction, user, [createInvitationAuditRecord(invitedUser)]);
  // The mail is sent before the commit: if it fails, nothing is stored and the admin can invite again.
  await mailer.sendMail(createInvitationMessage({ invitedUser, inviter: user }));
  transaction.addEvent(createUnitListEvent([ALL_UNITS_ROOM]));
  return invitedUser;
}

export async function updateUser(transaction, { user, userId, ...changes }) {
  await lockUserChanges(transaction);
  const targetUser = await getUser(transaction, { userId });
  const isRoleChanged = changes.role !== undefined && changes.role !== targetUser.role;
  if (!canManageUser(user, targetUser)) throw new ApiError('FORBIDDEN');
  if (isRoleChanged && !hasPermission(user, 'changeRoles')) throw new ApiError('FORBIDDEN');

  const updatedUser = await updateUserRow(transaction, { ...targetUser, ...changes });
  if (targetUser.role === 'admin' && !(await hasActiveAdmin(transaction))) throw new ApiError('LAST_ADMIN');
  if (!updatedUser.active) await deleteUserSessions(transaction, userId);

  await insertAuditRecords(transaction, user, [createAuditRecord('user.update', targetUser, updatedUser)]);
  transaction.addEvent(createUnitListEvent([ALL_UNITS_ROOM]));
  transaction.addEvent(createUserEvent(updatedUser));
  return updatedUser;
}
