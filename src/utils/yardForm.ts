import type { TFunction } from 'i18next';
import * as v from 'valibot';

import type { Yard, YardSchedule } from '@typings/api';

import { getWeekday, type IsoDate } from './dates';
import type { Coordinates } from './distance';
import { parsePastedCoordinates } from './pastedCoordinates';

export const DEFAULT_RADIUS_M = 150;
export const MAX_ADDRESS_LENGTH = 200;
/** The value of `intervalWeeks` for a yard without a schedule. */
export const NO_INTERVAL = 0;

const MAX_NAME_LENGTH = 80;
const MAX_GATE_CODE_LENGTH = 40;
const MAX_NOTES_LENGTH = 1000;

export type YardFormValues = {
  name: string;
  address: string;
  clientName: string;
  gateCode: string;
  notes: string;
  placedPin: Coordinates | null;
  pastedText: string;
  radiusM: number;
  intervalWeeks: number;
  mowerId: string;
  weekday: number;
  firstDate: IsoDate;
  isPaused: boolean;
};

type YardFields = Pick<
  Yard,
  'name' | 'address' | 'clientName' | 'gateCode' | 'notes' | 'radiusM' | 'schedule'
>;

export function getInitialValues(yard: Yard | undefined, today: IsoDate): YardFormValues {
  const schedule = yard?.schedule;
  return {
    name: yard?.name ?? '',
    address: yard?.address ?? '',
    clientName: yard?.clientName ?? '',
    gateCode: yard?.gateCode ?? '',
    notes: yard?.notes ?? '',
    placedPin: null,
    pastedText: '',
    radiusM: yard?.radiusM ?? DEFAULT_RADIUS_M,
    intervalWeeks: schedule?.intervalWeeks ?? NO_INTERVAL,
    mowerId: schedule?.mowerId ?? '',
    weekday: schedule?.weekday ?? getWeekday(today),
    firstDate: schedule?.firstDate ?? today,
    isPaused: schedule?.isPaused ?? false,
  };
}

export function isPastedTextValid(text: string): boolean {
  return text.trim() === '' || parsePastedCoordinates(text) !== null;
}

export function createYardSchema(t: TFunction): v.GenericSchema<unknown, YardFormValues> {
  const createTextSchema = (maxLength: number): v.GenericSchema<string> =>
    v.pipe(v.string(), v.trim(), v.maxLength(maxLength, t('yards.form.tooLong', { maxLength })));

  return v.pipe(
    v.object({
      name: v.pipe(createTextSchema(MAX_NAME_LENGTH), v.nonEmpty(t('yards.form.nameRequired'))),
      address: v.pipe(
        createTextSchema(MAX_ADDRESS_LENGTH),
        v.nonEmpty(t('yards.form.addressRequired')),
      ),
      clientName: createTextSchema(MAX_NAME_LENGTH),
      gateCode: createTextSchema(MAX_GATE_CODE_LENGTH),
      notes: createTextSchema(MAX_NOTES_LENGTH),
      placedPin: v.nullable(v.object({ lat: v.number(), lng: v.number() })),
      pastedText: v.pipe(v.string(), v.check(isPastedTextValid, t('yards.pin.pasteInvalid'))),
      radiusM: v.number(),
      intervalWeeks: v.number(),
      mowerId: v.string(),
      weekday: v.number(),
      firstDate: v.string(),
      isPaused: v.boolean(),
    }),
    v.forward(
      v.check(
        values => values.intervalWeeks === NO_INTERVAL || values.mowerId !== '',
        t('yards.schedule.mowerRequired'),
      ),
      ['mowerId'],
    ),
  );
}

function toSchedule(values: YardFormValues, saved: YardSchedule | null): YardSchedule | null {
  const { mowerId, weekday, intervalWeeks, firstDate, isPaused } = values;
  if (intervalWeeks === NO_INTERVAL) {
    return null;
  }
  // The usual stop order belongs to one mower's weekday.
  const sequence = saved?.mowerId === mowerId && saved.weekday === weekday ? saved.sequence : null;
  return { mowerId, weekday, intervalWeeks, firstDate, isPaused, sequence };
}

export function toYardFields(values: YardFormValues, savedYard: Yard | undefined): YardFields {
  return {
    name: values.name,
    address: values.address,
    clientName: values.clientName || null,
    gateCode: values.gateCode || null,
    notes: values.notes,
    radiusM: values.radiusM,
    schedule: toSchedule(values, savedYard?.schedule ?? null),
  };
}
