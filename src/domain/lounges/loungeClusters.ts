import {countBy} from 'es-toolkit/array/countBy';
import {sortBy} from 'es-toolkit/array/sortBy';
import Supercluster from 'supercluster';
import type {Lounge} from '../../models/lounge';
import {normalizeSearchText} from '../search';
import {calculateWorldSize, type Coordinate} from './projection';

const CLUSTER_RADIUS_PT = 60;

export interface LoungeCluster {
  id: string;
  coordinate: Coordinate;
  lounges: Lounge[];
}

/** Sorts by city, then name. Lounges without a city come last. */
export function sortLounges(lounges: Lounge[]): Lounge[] {
  const entries = lounges.map(lounge => ({
    lounge,
    cityRank: Number(lounge.city === ''),
    city: normalizeSearchText(lounge.city),
    name: normalizeSearchText(lounge.name),
  }));
  return sortBy(entries, ['cityRank', 'city', 'name']).map(
    entry => entry.lounge,
  );
}

/** Returns the distinct cities, starting with the one that has the most lounges. */
export function listCities(lounges: Lounge[]): string[] {
  const cities = lounges.map(lounge => lounge.city).filter(city => city !== '');
  const loungeCounts = Object.entries(countBy(cities, city => city));
  return sortBy(loungeCounts, [([, count]) => -count]).map(([city]) => city);
}

/** Groups the lounges whose pins would overlap at `zoom`. */
export function clusterLounges(
  lounges: Lounge[],
  zoom: number,
): LoungeCluster[] {
  // Supercluster's levels are integers. One level with the current extent clusters at a fractional zoom.
  const index = new Supercluster<Lounge>({
    maxZoom: 0,
    extent: calculateWorldSize(zoom),
    radius: CLUSTER_RADIUS_PT,
  }).load(
    lounges.map(lounge => ({
      type: 'Feature',
      properties: lounge,
      geometry: {type: 'Point', coordinates: [lounge.lng, lounge.lat]},
    })),
  );
  return index
    .getClusters([-180, -90, 180, 90], 0)
    .map(({geometry, properties}) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      const clusteredLounges =
        'cluster_id' in properties
          ? index
              .getLeaves(properties.cluster_id, Infinity)
              .map(leaf => leaf.properties)
          : [properties];
      return {
        id: clusteredLounges.map(lounge => lounge.id).join('/'),
        coordinate: {lat, lng},
        lounges: clusteredLounges,
      };
    });
}
