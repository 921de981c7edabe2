import * as v from 'valibot';

import { createI18n } from '@locales/i18n';
import type { Yard } from '@typings/api';
import { createYardSchema, getInitialValues, toYardFields } from '@utils/yardForm';

const TODAY = '2027-06-08';
const schema = createYardSchema(createI18n('en').t);
const scheduledYard = {
  name: 'Pond lot',
  address: '8 Alder Road',
  schedule: {
    mowerId: 'luis',
    weekday: 2,
    intervalWeeks: 1,
    firstDate: TODAY,
    isPaused: false,
    sequence: 7,
  },
} as Yard;
const values = getInitialValues(scheduledYard, TODAY);

describe('createYardSchema', () => {
  it('accepts text at the length limits', () => {
    expect(v.is(schema, { ...values, name: 'a'.repeat(80), notes: 'a'.repeat(1000) })).toBe(true);
  });

  it.each([
    ['name', '  '],
    ['name', 'a'.repeat(81)],
    ['address', ''],
    ['notes', 'a'.repeat(1001)],
    ['pastedText', 'https://maps.app.goo.gl/x1Y2'],
    ['mowerId', ''],
  ])('reports an invalid %s on that field (%#)', (field, value) => {
    const { issues } = v.safeParse(schema, { ...values, [field]: value });

    expect(issues?.map(v.getDotPath)).toEqual([field]);
  });
});

describe('toYardFields', () => {
  it('keeps the usual stop order when only the interval changes', () => {
    expect(toYardFields({ ...values, intervalWeeks: 2 }, scheduledYard).schedule?.sequence).toBe(7);
  });

  it('clears the usual stop order when the weekday changes', () => {
    expect(toYardFields({ ...values, weekday: 3 }, scheduledYard).schedule?.sequence).toBeNull();
  });

  it('removes the schedule when the yard no longer repeats', () => {
    expect(toYardFields({ ...values, intervalWeeks: 0 }, scheduledYard).schedule).toBeNull();
  });
});
