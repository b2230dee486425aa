import { AppError, canManageContent, type User } from '@deckroam/domain';

export function assertManager(caller: User): void {
  if (!canManageContent(caller)) {
    throw new AppError('permission-denied', `role ${caller.role} cannot manage content`);
  }
}

export function assertAdministrator(caller: User): void {
  if (caller.role !== 'admin') {
    throw new AppError('permission-denied', `role ${caller.role} is not admin`);
  }
}

/** A record of another organisation is reported as missing. */
export function assertSameOrganisation<Item extends { orgId: string }>(
  caller: User,
  record: Item | undefined,
): asserts record is Item {
  if (record?.orgId !== caller.orgId) {
    throw new AppError('not-found', `the record does not exist in orgId ${caller.orgId}`);
  }
}

export function assertOwner<Item extends { id: string; orgId: string; createdBy: string }>(
  caller: User,
  record: Item | undefined,
): asserts record is Item {
  assertSameOrganisation(caller, record);
  if (record.createdBy !== caller.id) {
    throw new AppError('not-owner', `user ${caller.id} does not own record ${record.id}`);
  }
}

/** The prefix prevents a caller from taking an id that another user's phone has generated. */
export function assertIdPrefix(caller: User, id: string): void {
  if (!id.startsWith(`${caller.id}_`)) {
    throw new AppError('invalid-input', `new id ${id} must start with ${caller.id}_`);
  }
}
