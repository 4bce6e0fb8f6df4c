import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import type { ImportPreview } from '../../src/imports/import-preview.schemas.js';
import type {
  CreateImportRequest,
  HistoryImportResponse,
} from '../../src/imports/import.schemas.js';
import type { StandingResponse } from '../../src/standings/standing.schemas.js';
import type { TestLeague } from './league-factories.js';

/** A CSV file with a row per player, from nets in whole units by date and name. */
export function createHistoryCsv(
  netsByDate: Record<string, Record<string, number>> = {
    '2025-06-14': { Ana: 10, Ben: -10 },
  },
): string {
  const rows = Object.entries(netsByDate).flatMap(([date, netsByName]) =>
    Object.entries(netsByName).map(([name, net]) => `${date},"${name}",${net}`),
  );
  return ['Date,Player,Net', ...rows].join('\n');
}

export function sendImport(
  league: TestLeague,
  fields: Partial<CreateImportRequest> = {},
): Test {
  return league.commissioner.api.post(`/leagues/${league.id}/imports`).send({
    id: randomUUID(),
    fileName: 'history.csv',
    text: createHistoryCsv(),
    options: {},
    ...fields,
  });
}

export async function createTestImport(
  league: TestLeague,
  fields: Partial<CreateImportRequest> = {},
): Promise<HistoryImportResponse> {
  const { body } = await sendImport(league, fields).expect(201);
  return body;
}

export async function getImportPreview(
  league: TestLeague,
  text: string,
  options: CreateImportRequest['options'] = {},
): Promise<ImportPreview> {
  const { body } = await league.commissioner.api
    .post(`/leagues/${league.id}/imports/preview`)
    .send({ text, options })
    .expect(200);
  return body;
}

export function sendImportUndo(league: TestLeague, importId: string): Test {
  return league.commissioner.api.delete(
    `/leagues/${league.id}/imports/${importId}`,
  );
}

export async function listAllTimeStandings(
  league: TestLeague,
): Promise<StandingResponse[]> {
  const { body } = await league.commissioner.api
    .get(`/leagues/${league.id}/all-time-standings`)
    .expect(200);
  return body;
}
