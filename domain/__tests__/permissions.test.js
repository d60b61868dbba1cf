// Tests what each role may do.
import { expect, test } from 'vitest';
import {
  canAccessUnit,
  canFillChecklist,
  canManageUser,
  canMoveIntoStage,
  hasPermission,
  ROLES,
  ROLES_BY_PERMISSION,
} from '../permissions.js';
import { getStageRange, STAGES } from '../stages.js';
import { buildUnit, buildUser } from './support/builders.js';

const PERMISSIONS = Object.keys(ROLES_BY_PERMISSION);

test.each([
  ['engineer', []],
  ['warehouse', ['readAllUnits', 'registerUnits', 'setUnitSite', 'deliverDirect', 'manageShipments']],
  ['operations', ['readAllUnits', 'setUnitSite', 'manageShipments', 'manageSites', 'assignEngineers', 'listEngineers']],
])('%s has only %j', (role, expectedPermissions) => {
  expect(PERMISSIONS.filter((permission) => hasPermission({ role }, permission))).toEqual(expectedPermissions);
});

test.each([
  ['manager', ['inviteUsers', 'changeRoles']],
  ['admin', []],
])('%s lacks only %j', (role, expectedPermissions) => {
  expect(PERMISSIONS.filter((permission) => !hasPermission({ role }, permission))).toEqual(expectedPermissions);
});

test.each([
  ['engineer', 'PreInstallation', 'Commissioning'],
  ['warehouse', 'Packed', 'Dispatched'],
  ['operations', 'InTransit', 'PortArrived'],
  ['manager', 'FactoryRegistered', 'ActiveOperation'],
  ['admin', 'FactoryRegistered', 'ActiveOperation'],
])('%s moves a unit into the stages from %s to %s', (role, firstStage, lastStage) => {
  expect(STAGES.filter((stage) => canMoveIntoStage({ role }, stage))).toEqual(getStageRange(firstStage, lastStage));
});

test.each([
  ['engineer', 'Dispatched', 'Commissioning'],
  ['warehouse', 'FactoryRegistered', 'Dispatched'],
  ['operations', 'Packed', 'PortArrived'],
  ['manager', 'FactoryRegistered', 'ActiveOperation'],
])('%s fills in the checklists from %s to %s', (role, firstStage, lastStage) => {
  expect(STAGES.filter((stage) => canFillChecklist({ role }, stage))).toEqual(getStageRange(firstStage, lastStage));
});

test.each([
  ['engineer', 'engineer-id', true],
  ['engineer', 'other-id', false],
  ['engineer', null, false],
  ['warehouse', 'other-id', true],
])('access of %s to a unit assigned to %s is %s', (role, assignedEngineerId, isAllowed) => {
  expect(canAccessUnit(buildUser(role), buildUnit({ assignedEngineerId }))).toBe(isAllowed);
});

test.each([
  ['operations', []],
  ['manager', ['engineer', 'warehouse', 'operations']],
  ['admin', ROLES],
])('%s manages users with the roles %j', (role, expectedRoles) => {
  expect(ROLES.filter((targetRole) => canManageUser({ role }, { role: targetRole }))).toEqual(expectedRoles);
});
