import type { Phone } from './Phone';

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
