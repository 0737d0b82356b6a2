import {t} from 'i18next';
import {listCities} from '../../domain/lounges/loungeClusters';
import type {Lounge} from '../../models/lounge';

/** Returns "London", "London +2" for a cluster with two more cities, or "" if no lounge has a city. */
export function formatClusterLabel(lounges: Lounge[]): string {
  const [city = '', ...otherCities] = listCities(lounges);
  return otherCities.length > 0
    ? t('lounges:pin.cities', {city, otherCount: otherCities.length})
    : city;
}

/** Returns the text that a screen reader speaks for a pin. */
export function describeCluster(lounges: Lounge[]): string {
  const cities = listCities(lounges);
  const names = cities.length > 0 ? cities : lounges.map(({name}) => name);
  return t('lounges:pin.description', {
    names: names.join(', '),
    count: lounges.length,
  });
}
