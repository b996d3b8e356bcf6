import * as v from 'valibot';
import { timestampSchema } from './schemas';

export const MAX_LOG_ENTRY_COUNT = 100;

export const commandLogEntrySchema = v.object({
  id: v.string(),
  deviceId: v.string(),
  command: v.string(),
  result: v.picklist(['ok', 'error', 'timeout']),
  at: timestampSchema,
});
export type CommandLogEntry = v.InferOutput<typeof commandLogEntrySchema>;
export type CommandLogResult = CommandLogEntry['result'];
