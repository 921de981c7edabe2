import { applyRouteSchedule, getDueDateInWeek, getNextDueDate } from '@utils/schedules';

import {
  buildSchedule,
  buildScheduledYard,
  buildYard,
  MONDAY,
  SUNDAY,
  TUESDAY,
  WEDNESDAY,
} from './planningFixtures';

describe('getNextDueDate', () => {
  it('counts the due date itself', () => {
    expect(getNextDueDate(buildSchedule(), TUESDAY)).toBe(TUESDAY);
  });

  it.each([
    [1, '2027-06-15'],
    [2, '2027-06-22'],
    [3, '2027-06-29'],
    [4, '2027-07-06'],
  ])('repeats after %i weeks', (intervalWeeks, expectedDate) => {
    expect(getNextDueDate(buildSchedule({ intervalWeeks }), WEDNESDAY)).toBe(expectedDate);
  });

  it('is never before the first date', () => {
    expect(getNextDueDate(buildSchedule(), '2027-01-01')).toBe(TUESDAY);
  });

  it('starts on the first matching weekday after a first date on another weekday', () => {
    expect(getNextDueDate(buildSchedule({ firstDate: WEDNESDAY }), SUNDAY)).toBe('2027-06-15');
  });

  it('keeps its rhythm across a daylight-saving change and a new year', () => {
    expect(getNextDueDate(buildSchedule({ intervalWeeks: 2 }), '2028-01-01')).toBe('2028-01-04');
  });

  it('is null while the schedule is paused', () => {
    expect(getNextDueDate(buildSchedule({ isPaused: true }), SUNDAY)).toBeNull();
  });
});

describe('getDueDateInWeek', () => {
  it('includes the last day of the week', () => {
    expect(getDueDateInWeek(buildSchedule({ weekday: 6 }), SUNDAY)).toBe('2027-06-12');
  });

  it('excludes the first day of the next week', () => {
    expect(getDueDateInWeek(buildSchedule({ weekday: 0 }), SUNDAY)).toBeNull();
  });

  it('is null in the week between two visits', () => {
    expect(getDueDateInWeek(buildSchedule({ intervalWeeks: 2 }), '2027-06-13')).toBeNull();
  });
});

describe('applyRouteSchedule', () => {
  const route = { mowerId: 'tasha', date: MONDAY, intervalWeeks: 2 };

  it("gives each yard the route's mower, weekday and its position", () => {
    const [, secondYard] = applyRouteSchedule([buildYard('a'), buildYard('b')], route);

    expect(secondYard.schedule).toEqual({
      mowerId: 'tasha',
      weekday: 1,
      intervalWeeks: 2,
      firstDate: MONDAY,
      isPaused: false,
      sequence: 2,
    });
  });

  it("keeps each yard's interval when none is chosen", () => {
    const yards = [buildScheduledYard('a', { intervalWeeks: 3 }), buildYard('b')];

    const scheduledYards = applyRouteSchedule(yards, { ...route, intervalWeeks: null });

    expect(scheduledYards.map(yard => yard.schedule.intervalWeeks)).toEqual([3, 1]);
  });
});
