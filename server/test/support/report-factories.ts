import type { Test } from 'supertest';
import type { ReportTarget } from '../../src/reports/report.schemas.js';
import type { TestUser } from './user-factories.js';

export function sendReport(reporter: TestUser, target: ReportTarget): Test {
  return reporter.api
    .post('/reports')
    .send({ target, reason: 'spam', note: '' });
}
