import { z } from 'zod';

import { ApiError } from './api-error';
import { CONNECTED_USER_ID, createRecordId, type OrgData } from './org-data';

const FIELD_LENGTHS = { Subject: 255, Description: 32_000 } as const;

const taskSchema = z.strictObject({
  WhoId: z.string(),
  OwnerId: z.string().optional(),
  Subject: z.string(),
  Description: z.string(),
  Status: z.string(),
  ActivityDate: z.iso.date(),
});
type Task = z.infer<typeof taskSchema>;

function validateTask({ records, faults }: OrgData, task: Task): void {
  for (const field of ['Subject', 'Description'] as const) {
    if (task[field].length > FIELD_LENGTHS[field]) {
      const message = `${field}: data value too large (max length=${FIELD_LENGTHS[field]})`;
      throw new ApiError('STRING_TOO_LONG', message);
    }
  }
  if (!records.Contact.some(({ Id }) => Id === task.WhoId)) {
    throw new ApiError('ENTITY_IS_DELETED', 'entity is deleted');
  }
  if (!records.TaskStatus.some(({ ApiName }) => ApiName === task.Status)) {
    const message = `Status: bad value for restricted picklist field: ${task.Status}`;
    throw new ApiError('INVALID_OR_NULL_FOR_RESTRICTED_PICKLIST', message);
  }
  if (task.OwnerId && !records.User.some((user) => user.Id === task.OwnerId && user.IsActive)) {
    throw new ApiError('INACTIVE_OWNER_OR_USER', 'operation performed with inactive user');
  }
  if (task.OwnerId && faults.ownerErrorCode) {
    throw new ApiError(faults.ownerErrorCode, 'the user cannot own this record');
  }
  if (faults.validationMessage) {
    throw new ApiError('FIELD_CUSTOM_VALIDATION_EXCEPTION', faults.validationMessage);
  }
}

export function createTask(data: OrgData, body: unknown) {
  const task = taskSchema.parse(body);
  validateTask(data, task);
  const id = createRecordId('00T', data.records.Task.length);
  data.records.Task.push({ Id: id, ...task, OwnerId: task.OwnerId ?? CONNECTED_USER_ID });
  return { id, success: true, errors: [] };
}
