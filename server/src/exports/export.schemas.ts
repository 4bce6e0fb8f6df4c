import { z } from 'zod';

export const resultsExportSchema = z
  .object({ fileName: z.string(), csv: z.string(), sessionCount: z.int32() })
  .meta({ id: 'ResultsExport' });
export type ResultsExport = z.infer<typeof resultsExportSchema>;
