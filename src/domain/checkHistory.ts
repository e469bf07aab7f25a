import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

import type { HistoryItem, SessionState } from '@/api/schema';

/** Inclusive days in the organisation's time zone, in the form yyyy-MM-dd. */
export interface DateRange {
  startDate?: string;
  endDate?: string;
}

export interface HistoryFilter extends DateRange {
  truckId?: string;
  driverId?: string;
  state?: SessionState;
}

export const PERIODS = ['all', 'today', 'yesterday', 'week', 'month'] as const;

type Period = (typeof PERIODS)[number];

export function getPeriodRange(period: Period, today: string): DateRange {
  const getPastDate = (dayCount: number): string =>
    formatISO(subDays(parseISO(today), dayCount), { representation: 'date' });
  return {
    all: { startDate: undefined, endDate: undefined },
    today: { startDate: today, endDate: today },
    yesterday: { startDate: getPastDate(1), endDate: getPastDate(1) },
    week: { startDate: getPastDate(6), endDate: today },
    month: { startDate: getPastDate(29), endDate: today },
  }[period];
}

/** Undefined for a custom range. */
export function findPeriod(range: DateRange, today: string): Period | undefined {
  return PERIODS.find((period) => {
    const { startDate, endDate } = getPeriodRange(period, today);
    return startDate === range.startDate && endDate === range.endDate;
  });
}

export interface HistoryRow {
  check: HistoryItem;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export function markDayBoundaries(checks: readonly HistoryItem[]): HistoryRow[] {
  const days = checks.map((check) => check.finishedAtLocal.split('T')[0]);
  return checks.map((check, index) => ({
    check,
    isFirstOfDay: days[index] !== days[index - 1],
    isLastOfDay: days[index] !== days[index + 1],
  }));
}
