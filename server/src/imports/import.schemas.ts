import {
  IMPORT_COLUMN_ROLES,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_IMPORT_FILE_NAME_LENGTH,
  MAX_IMPORT_PLAYER_COUNT,
  MIN_IMPORT_YEAR,
} from '@homefelt/domain';
import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../common/common.schemas.js';
import type { HistoryImport } from './history-import.entity.js';
import { parseNameCell } from './parsing/cells/name-cell.js';
import { AMOUNT_UNITS, DATE_ORDERS } from './parsing/history.types.js';

const MAX_YEAR = 9999;

export const importColumnRoleSchema = z
  .enum(IMPORT_COLUMN_ROLES)
  .meta({ id: 'ImportColumnRole' });

const guestNameSchema = createTextSchema(1, MAX_DISPLAY_NAME_LENGTH).refine(
  guestName => guestName === parseNameCell(guestName),
  'Use only visible characters.',
);

const playerAssignmentSchema = z
  .union([
    z.object({ playerKey: z.string(), membershipId: idSchema }),
    z.object({ playerKey: z.string(), guestName: guestNameSchema }),
  ])
  .meta({ id: 'PlayerAssignment' });

const importOptionsSchema = z
  .object({
    dateOrder: z.enum(DATE_ORDERS),
    year: z.int32().min(MIN_IMPORT_YEAR).max(MAX_YEAR),
    amountUnit: z.enum(AMOUNT_UNITS),
    columnRoles: importColumnRoleSchema.array(),
    assignments: playerAssignmentSchema.array().max(MAX_IMPORT_PLAYER_COUNT),
  })
  .partial()
  .meta({ id: 'ImportOptions' });

export const previewImportRequestSchema = z
  .object({
    // Any string: the parser explains a wrong file, and only cleaned names are stored.
    text: z.string(),
    options: importOptionsSchema,
  })
  .meta({ id: 'PreviewImportRequest' });
export type PreviewImportRequest = z.infer<typeof previewImportRequestSchema>;

export const createImportRequestSchema = previewImportRequestSchema
  .extend({
    id: idSchema,
    fileName: createTextSchema(1, MAX_IMPORT_FILE_NAME_LENGTH).nullable(),
  })
  .meta({ id: 'CreateImportRequest' });
export type CreateImportRequest = z.infer<typeof createImportRequestSchema>;

export const historyImportSchema = z
  .object({
    id: idSchema,
    fileName: z.string().nullable(),
    sessionCount: z.int32(),
    resultCount: z.int32(),
    guestCount: z.int32(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'HistoryImport' });
export type HistoryImportResponse = z.infer<typeof historyImportSchema>;

export const latestImportSchema = z
  .object({ latestImport: historyImportSchema.nullable() })
  .meta({ id: 'LatestImport' });
export type LatestImportResponse = z.infer<typeof latestImportSchema>;

export function toHistoryImportResponse(
  historyImport: HistoryImport,
): HistoryImportResponse {
  return {
    id: historyImport.id,
    fileName: historyImport.fileName,
    sessionCount: historyImport.sessionCount,
    resultCount: historyImport.resultCount,
    guestCount: historyImport.guestMembershipIds.length,
    createdAt: historyImport.createdAt.toISOString(),
  };
}
