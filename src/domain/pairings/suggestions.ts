import {uniqBy} from 'es-toolkit/array/uniqBy';
import {
  SUGGESTION_MAX_COUNT,
  type CoffeeRequest,
} from '../../models/callables/coffeePairings';
import type {CalendarDate} from '../../models/fields';
import type {Strength} from '../../models/registerCigar';
import type {DayPeriod} from '../dayPeriod';
import {isBoxReady, type InventoryItem} from '../humidor/stock';
import {
  getCigarProfile,
  type CigarProfile,
  type ProfileIndex,
} from './cigarProfile';

const DEFAULT_SMOKING_MINUTES = 60;
// One step of strength counts as much as this difference in smoking time.
const MINUTES_PER_STRENGTH_STEP = 30;
const UNKNOWN_STRENGTH_STEP_COUNT = 1;
const STRENGTH_LEVELS: Record<Strength, number> = {
  light: 0,
  medium: 1,
  full: 2,
};

export interface PairingCriteria {
  timeOfDay: DayPeriod;
  plannedMinutes: number;
  strength: Strength;
}

export interface Suggestion extends CigarProfile {
  item: InventoryItem;
  isReady: boolean;
  smokingMinutes: number;
  /** The distance from the criteria, in minutes. Lower is better. */
  distance: number;
}

function countStrengthSteps(actual: Strength | null, target: Strength): number {
  return actual === null
    ? UNKNOWN_STRENGTH_STEP_COUNT
    : Math.abs(STRENGTH_LEVELS[actual] - STRENGTH_LEVELS[target]);
}

function compareSuggestions(
  first: Suggestion,
  second: Suggestion,
  timeOfDay: DayPeriod,
): number {
  const lighterFirstOrder =
    STRENGTH_LEVELS[first.strength ?? 'medium'] -
    STRENGTH_LEVELS[second.strength ?? 'medium'];
  return (
    Number(second.isReady) - Number(first.isReady) ||
    first.distance - second.distance ||
    (timeOfDay === 'evening' ? -lighterFirstOrder : lighterFirstOrder) ||
    Date.parse(first.item.box.readyOn) - Date.parse(second.item.box.readyOn)
  );
}

/** Returns up to three different cigars in stock, best first. */
export function suggestCigars(
  inventory: InventoryItem[],
  profileIndex: ProfileIndex,
  criteria: PairingCriteria,
  today: CalendarDate,
): Suggestion[] {
  const candidates = inventory
    .filter(item => item.stock > 0)
    .map((item): Suggestion => {
      const profile = getCigarProfile(item.box, profileIndex);
      const smokingMinutes =
        profile.vitola?.smokingMinutes ?? DEFAULT_SMOKING_MINUTES;
      const distance =
        Math.abs(smokingMinutes - criteria.plannedMinutes) +
        countStrengthSteps(profile.strength, criteria.strength) *
          MINUTES_PER_STRENGTH_STEP;
      const isReady = isBoxReady(item.box, today);
      return {item, isReady, smokingMinutes, distance, ...profile};
    })
    .sort((first, second) =>
      compareSuggestions(first, second, criteria.timeOfDay),
    );
  return uniqBy(candidates, candidate => candidate.cigarKey).slice(
    0,
    SUGGESTION_MAX_COUNT,
  );
}

export function buildCoffeeRequest(
  suggestions: Suggestion[],
  timeOfDay: DayPeriod,
): CoffeeRequest {
  return {
    timeOfDay,
    cigars: suggestions.map(({strength, smokingMinutes}) => ({
      strength,
      smokingMinutes,
    })),
  };
}
