// What each role may do. The server enforces it; the app hides what a role lacks.
import { getNextStage, getStageRange, STAGES } from './stages.js';

export const ROLES = ['engineer', 'warehouse', 'operations', 'manager', 'admin'];

const MANAGER_ROLES = ['manager', 'admin'];

export const ROLES_BY_PERMISSION = {
  readAllUnits: ['warehouse', 'operations', ...MANAGER_ROLES],
  registerUnits: ['warehouse', ...MANAGER_ROLES],
  setUnitSite: ['warehouse', 'operations', ...MANAGER_ROLES],
  deliverDirect: ['warehouse', ...MANAGER_ROLES],
  manageShipments: ['warehouse', 'operations', ...MANAGER_ROLES],
  manageSites: ['operations', ...MANAGER_ROLES],
  assignEngineers: ['operations', ...MANAGER_ROLES],
  listEngineers: ['operations', ...MANAGER_ROLES],
  reviewDocuments: MANAGER_ROLES,
  generateHandovers: MANAGER_ROLES,
  revertUnits: MANAGER_ROLES,
  archiveUnits: MANAGER_ROLES,
  editTemplates: MANAGER_ROLES,
  closeDefects: MANAGER_ROLES,
  readAuditTrail: MANAGER_ROLES,
  manageUsers: MANAGER_ROLES,
  inviteUsers: ['admin'],
  changeRoles: ['admin'],
};

const TARGET_STAGES_BY_ROLE = {
  engineer: getStageRange('PreInstallation', 'Commissioning'),
  warehouse: getStageRange('Packed', 'Dispatched'),
  operations: getStageRange('InTransit', 'PortArrived'),
  manager: STAGES,
  admin: STAGES,
};

export function hasPermission(user, permission) {
  return ROLES_BY_PERMISSION[permission].includes(user.role);
}

export function canAccessUnit(user, unit) {
  if (hasPermission(user, 'readAllUnits')) return true;
  return unit.assignedEngineerId === user.id;
}

export function canMoveIntoStage(user, stage) {
  return TARGET_STAGES_BY_ROLE[user.role].includes(stage);
}

/** Whoever may move a unit into or out of `stage` may fill in its checklist. */
export function canFillChecklist(user, stage) {
  return canMoveIntoStage(user, stage) || canMoveIntoStage(user, getNextStage(stage));
}

/** Whether `user` may rename, deactivate or reactivate `targetUser`. */
export function canManageUser(user, targetUser) {
  return hasPermission(user, MANAGER_ROLES.includes(targetUser.role) ? 'changeRoles' : 'manageUsers');
}
