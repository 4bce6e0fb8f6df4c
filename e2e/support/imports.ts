import { randomUUID } from 'node:crypto';
import type { Phone } from './Phone';
import { findCityId, type TestPlayer } from './TestServer';

/** Returns the link of the new league's import screen. */
export async function createImportLink({ api }: TestPlayer): Promise<string> {
  const id = randomUUID();
  await api.post('/leagues', {
    id,
    name: 'Büro Runde',
    buyIn: 2000,
    currency: 'USD',
    isPublic: false,
    cityId: await findCityId(api, 'Austin'),
  });
  return `leagues/${id}/import`;
}

export function pickCsvFile(
  phone: Phone,
  name: string,
  lines: string[],
): Promise<void> {
  return phone.pickFile(
    phone.page.getByRole('button', { name: 'Choose file' }),
    {
      name,
      mimeType: 'text/csv',
      buffer: Buffer.from(lines.join('\n')),
    },
  );
}
