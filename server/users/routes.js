// Routes for users.
import { invitationSchema, roleSchema, searchSchema, userChangesSchema } from '@cellhaul/domain';
import { z } from 'zod';
import { createPageSchema, nameSortKeySchema } from '../database/pagination.js';
import { getUser, inviteUser, listUsers, updateUser } from './service.js';

export const userRoutes = [
  {
    method: 'get',
    path: '/users',
    summary: 'List users by name; operations coordinators see active engineers only',
    permission: 'listEngineers',
    query: createPageSchema(nameSortKeySchema).extend({
      search: searchSchema,
      role: roleSchema.optional(),
      active: z.stringbool('active must be true or false').optional(),
    }),
    handler: listUsers,
  },
  {
    method: 'post',
    path: '/users',
    summary: 'Invite a user by e-mail',
    permission: 'inviteUsers',
    body: invitationSchema,
    status: 201,
    handler: inviteUser,
  },
  {
    method: 'get',
    path: '/users/:userId',
    summary: 'Get a user',
    permission: 'manageUsers',
    handler: getUser,
  },
  {
    method: 'patch',
    path: '/users/:userId',
    summary: "Change a user's name, role or active state",
    permission: 'manageUsers',
    body: userChangesSchema,
    handler: updateUser,
  },
];
