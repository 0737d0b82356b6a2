import {t} from 'i18next';
import {isFlavourTag} from '../../domain/diary/flavours';

/** A tag that a later version of the app added is shown as stored. */
export function formatFlavour(tag: string): string {
  return isFlavourTag(tag) ? t(`diary:flavours.tags.${tag}`) : tag;
}

export function formatAverageRating(rating: number): string {
  // toFixed alone rounds 4.35 down, because its binary value is below 4.35.
  return (Math.round(rating * 10) / 10).toFixed(1);
}
