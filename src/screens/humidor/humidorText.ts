import {t} from 'i18next';
import {measureTimeSpan} from '../../domain/humidor/ageing';
import type {ParsedBoxCode} from '../../domain/humidor/boxCode';
import {FIRST_UNDISCLOSED_YEAR} from '../../domain/humidor/boxCodeFactories';
import {isBoxReady} from '../../domain/humidor/stock';
import type {Box} from '../../models/box';
import type {CalendarDate} from '../../models/fields';

export function formatTimeSpan(start: CalendarDate, end: CalendarDate): string {
  const {unit, count} = measureTimeSpan(start, end);
  return t(`humidor:timeSpan.${unit}`, {count});
}

export function describeReadiness(box: Box, today: CalendarDate): string {
  if (box.readyOn === today) {
    return t('humidor:status.readyToday');
  }
  return isBoxReady(box, today)
    ? t('humidor:status.ready')
    : t('humidor:status.readyIn', {
        timeSpan: formatTimeSpan(today, box.readyOn),
      });
}

/** Returns why a code's factory letters have no name, or null if there is nothing to explain. */
export function describeMissingFactory({
  factory,
  factoryCode,
  year,
}: ParsedBoxCode): string | null {
  if (factory !== null || factoryCode === '') {
    return null;
  }
  return year >= FIRST_UNDISCLOSED_YEAR
    ? t('humidor:code.factoryUndisclosed', {factoryCode})
    : t('humidor:code.factoryUnknown', {factoryCode, year});
}
