import { getJobId, getRouteId } from '@utils/ids';

import { createCompany, mowYard, setUpMower } from './support/company';
import { Phone } from './support/phone';

describe('a job finished at 23:30 in the organization, which is the next day in UTC', () => {
  test.each([
    ['an ordinary day', '2025-06-10', '2025-06-11T06:30:00Z'],
    ['the day that daylight saving ends', '2025-11-02', '2025-11-03T07:30:00Z'],
  ])('is in a report that ends on %s', async (_name, date, instant) => {
    const company = await createCompany({ timeZone: 'America/Los_Angeles' });
    await company.saveRoute({ yardIds: company.yardIds }, undefined, date);
    const jobId = getJobId(getRouteId(company.mower.user.id, date), company.yardIds[0]);
    const phone = await Phone.signIn(company.mower);
    phone.device.settings.update({ timeZone: 'Asia/Tokyo' });
    await phone.runtime.queryClient.fetchQuery(phone.engine.queries.getJobQuery(jobId));
    phone.goOffline();
    phone.clockSkewMs = Date.parse(instant) - Date.now();

    await mowYard(phone, jobId);
    await phone.reconnect();

    expect(await company.fetchCsv(date, date)).toContain(`,${date} 23:30:`);
  });
});

describe('a note in the CSV export', () => {
  async function exportNote(text: string) {
    const { company, phone, jobId } = await setUpMower({ yardCount: 1 });
    await phone.writes.addNote(jobId, text);
    await mowYard(phone, jobId);
    await phone.sync();
    return company.fetchCsv(company.today);
  }

  test('keeps its accents, behind a byte order mark', async () => {
    expect(await exportNote('Portón dañado')).toMatch(/^\uFEFFdate,.*Portón dañado/s);
  });

  test('stays one cell with commas, quotes and line breaks', async () => {
    expect(await exportNote('Gate, "north"\nlocked')).toContain(',"Gate, ""north""\nlocked"\r\n');
  });

  test.each(['=', '+', '-', '@'])('is inert when it starts with %s', async character => {
    expect(await exportNote(`${character}SUM(A1)`)).toContain(`'${character}SUM(A1)`);
  });
});
