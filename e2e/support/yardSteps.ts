import type { Yard } from '@typings/api';

import type { Company } from './Company';
import type { Phone } from './Phone';

/** The centroid of ZIP code 06040, as the geocoder answers it. */
export const UNCONFIRMED_YARD = {
  address: '12 Birchwood Drive, Manchester, CT 06040',
  lat: 41.7777,
  lng: -72.5244,
  isPinConfirmed: false,
};

export async function listYards(company: Company): Promise<Yard[]> {
  return (await company.admin.api.get('/yards')).data.items;
}

export async function pickCsv(phone: Phone, buttonName: string, lines: string[]): Promise<void> {
  const file = { name: 'clients.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
  await phone.pickFile(phone.getRow(buttonName), file);
}

export async function tapMap(phone: Phone): Promise<void> {
  const map = phone.screen.getByLabel(phone.t('yards.pin.map')).filter({ visible: true });
  await map.click({ position: { x: 110, y: 70 } });
}
