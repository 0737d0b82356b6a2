import {orderBy} from 'es-toolkit/array/orderBy';
import {range} from 'es-toolkit/math/range';
import type {Tasting} from '../../models/tasting';
import {groupTastingsByCigar} from './cigarGroups';

export const STATISTICS_MIN_TASTING_COUNT = 3;
const MONTH_COUNT = 12;
const TOP_CIGAR_COUNT = 5;
const TOP_FLAVOUR_COUNT = 8;

export interface MonthCount {
  monthStart: number;
  count: number;
}

export interface CigarSummary {
  cigarName: string;
  registerCigarId: string | null;
  count: number;
  averageRating: number;
}

export interface FlavourCount {
  tag: string;
  count: number;
}

export interface DiaryStatistics {
  totalCount: number;
  averageRating: number;
  /** Oldest first. The last one is the current month. */
  months: MonthCount[];
  topCigars: CigarSummary[];
  topFlavours: FlavourCount[];
}

export function calculateAverageRating(tastings: Tasting[]): number {
  return (
    tastings.reduce((total, tasting) => total + tasting.rating, 0) /
    tastings.length
  );
}

function countByMonth(tastings: Tasting[], today: Date): MonthCount[] {
  function getMonthStart(monthOffset: number): number {
    return new Date(
      today.getFullYear(),
      today.getMonth() + monthOffset,
      1,
    ).getTime();
  }
  const periodStart = getMonthStart(1 - MONTH_COUNT);
  const recentTastings = tastings.filter(({takenAt}) => takenAt >= periodStart);
  return range(1 - MONTH_COUNT, 1).map(monthOffset => {
    const monthStart = getMonthStart(monthOffset);
    const monthEnd = getMonthStart(monthOffset + 1);
    return {
      monthStart,
      count: recentTastings.filter(
        ({takenAt}) => takenAt >= monthStart && takenAt < monthEnd,
      ).length,
    };
  });
}

function rankCigars(tastings: Tasting[]): CigarSummary[] {
  const summaries = groupTastingsByCigar(tastings).map(group => ({
    cigarName: group.cigarName,
    registerCigarId: group.registerCigarId,
    count: group.tastings.length,
    averageRating: calculateAverageRating(group.tastings),
  }));
  return orderBy(
    summaries,
    ['count', 'averageRating', 'cigarName'],
    ['desc', 'desc', 'asc'],
  );
}

function rankFlavours(tastings: Tasting[]): FlavourCount[] {
  const countsByTag = new Map<string, number>();
  function countTag(tag: string): void {
    countsByTag.set(tag, (countsByTag.get(tag) ?? 0) + 1);
  }
  tastings.forEach(tasting => tasting.flavours.forEach(countTag));
  return orderBy(
    Array.from(countsByTag, ([tag, count]) => ({tag, count})),
    ['count', 'tag'],
    ['desc', 'asc'],
  );
}

/** Months follow the local calendar. Returns null below STATISTICS_MIN_TASTING_COUNT tastings. */
export function calculateDiaryStatistics(
  tastings: Tasting[],
  today: Date,
): DiaryStatistics | null {
  if (tastings.length < STATISTICS_MIN_TASTING_COUNT) {
    return null;
  }
  return {
    totalCount: tastings.length,
    averageRating: calculateAverageRating(tastings),
    months: countByMonth(tastings, today),
    topCigars: rankCigars(tastings).slice(0, TOP_CIGAR_COUNT),
    topFlavours: rankFlavours(tastings).slice(0, TOP_FLAVOUR_COUNT),
  };
}
