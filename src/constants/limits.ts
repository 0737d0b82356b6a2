// firestore.rules mirrors these values; __tests__/rules checks that they agree.

export interface NumberRange {
  min: number;
  max: number;
}

/** Text lengths are in Unicode code points. */
export const SHORT_TEXT_MAX_LENGTH = 120;
export const TASTING_LINE_MAX_LENGTH = 140;
export const LONG_TEXT_MAX_LENGTH = 2000;
export const FLAVOUR_MAX_COUNT = 64;

export const RATING_RANGE: NumberRange = {min: 1, max: 5};
export const SCORE_RANGE: NumberRange = {min: 1, max: 10};
export const DURATION_MINUTES_RANGE: NumberRange = {min: 1, max: 600};
export const QUANTITY_RANGE: NumberRange = {min: 1, max: 500};
export const PRICE_RANGE: NumberRange = {min: 0, max: 100_000_000};
export const TEMPERATURE_CELSIUS_RANGE: NumberRange = {min: 0, max: 40};
export const HUMIDITY_PERCENT_RANGE: NumberRange = {min: 0, max: 100};

export const DESK_MESSAGE_MAX_COUNT = 100;
export const DESK_OPEN_THREAD_MAX_COUNT = 20;
