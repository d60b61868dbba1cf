// Queries and mutations for users.
import { getRecordUrl, useListQuery, useScreenQuery, useWrite } from './queries.js';

export function useUserList(filters) {
  return useListQuery({ url: '/users', filters });
}

export function useUser(userId) {
  return useScreenQuery({ queryKey: ['user', userId], url: getRecordUrl('/users', userId) });
}

export function useUserMutations() {
  const sendWrite = useWrite();
  return {
    inviteUser: (fields) => sendWrite('post', '/users', fields),
    updateUser: ({ id }, changes) => sendWrite('patch', `/users/${id}`, changes),
  };
}
