import { z } from 'zod';
import { dateField, idField, refusal } from './fields';
import type { FamilyRecord, Origin } from './records';
import { weekdayOf, type PlainDate } from './time/dates';

export const PERIOD_KINDS = ['term', 'holiday'] as const;

export const periodErrors = {
  'period-backwards': 'A period cannot end before it starts.',
};

export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** A range of dates that includes both ends. */
export interface TermPeriod extends FamilyRecord {
  kind: PeriodKind;
  start: PlainDate;
  end: PlainDate;
}

/** A date's place in the school year, worked out once for all the reminders and bags that ask about it. */
export interface SchoolDate {
  date: PlainDate;
  weekday: number;
  isTerm: boolean;
  isHoliday: boolean;
}

export function runsForwards({ start, end }: Pick<TermPeriod, 'start' | 'end'>): boolean {
  return start <= end;
}

const periodFields = z.object({ kind: z.enum(PERIOD_KINDS), start: dateField, end: dateField });

export const periodDetailsSchema = periodFields.refine(runsForwards, refusal('period-backwards', 'end'));
export const newPeriodSchema = periodDetailsSchema.safeExtend({ id: idField });
export const periodEditSchema = periodFields.partial();

export type NewPeriod = z.output<typeof newPeriodSchema>;
export type PeriodEdit = z.output<typeof periodEditSchema>;

export function buildPeriod(input: NewPeriod, origin: Origin): TermPeriod {
  return { ...input, familyId: origin.family.id };
}

export function applyPeriodEdit(period: TermPeriod, edit: PeriodEdit): TermPeriod {
  return { ...period, ...edit };
}

/** A holiday wins over a term, and a gap between periods is holiday. With no periods, a date counts as both. */
export function toSchoolDate(date: PlainDate, periods: readonly TermPeriod[]): SchoolDate {
  const weekday = weekdayOf(date);
  if (periods.length === 0) return { date, weekday, isTerm: true, isHoliday: true };

  const around = periods.filter(({ start, end }) => start <= date && date <= end);
  const isTerm = around.length > 0 && around.every((period) => period.kind === 'term');
  return { date, weekday, isTerm, isHoliday: !isTerm };
}
