import { ApiException } from '../../common/api.exception.js';
import { type ImportPlan, planImport, type PlanInput } from './plan-import.js';

export type PlanOutcome =
  | { kind: 'planned'; plan: ImportPlan }
  | { kind: 'refused'; status: number; code: string; message: string };

/** Returns an `ApiException` as data, because an error loses its class between threads. */
export default function runPlanTask(input: PlanInput): PlanOutcome {
  try {
    return { kind: 'planned', plan: planImport(input) };
  } catch (error) {
    if (!(error instanceof ApiException)) {
      throw error;
    }
    const { code, message } = error;
    return { kind: 'refused', status: error.getStatus(), code, message };
  }
}
