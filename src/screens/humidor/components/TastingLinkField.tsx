import {partition} from 'es-toolkit/array/partition';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {buildCigarNameKey} from '../../../domain/register/cigarNames';
import {useTastings} from '../../../hooks/diary/useTastings';
import {useRecords} from '../../../hooks/records/useRecords';
import {formatDate, joinDetails} from '../../../i18n/formatting';
import {RecordLinkField} from './RecordLinkField';

const OPTION_MAX_COUNT = 30;

interface TastingLinkFieldProps {
  cigarName: string;
  value: string | null;
  onChange: (tastingId: string | null) => void;
}

/** Offers the latest tastings that have no box, or whose box is deleted. Those of `cigarName` come first. */
export function TastingLinkField({
  cigarName,
  value,
  onChange,
}: TastingLinkFieldProps): ReactNode {
  const {t} = useTranslation('humidor', {keyPrefix: 'stockForm'});
  const boxIds = new Set(useRecords('boxes').map(box => box.id));
  const tastings = useTastings()
    .filter(
      ({id, boxId}) => boxId === null || !boxIds.has(boxId) || id === value,
    )
    .slice(0, OPTION_MAX_COUNT);
  const nameKey = buildCigarNameKey(cigarName);
  const [matchingTastings, otherTastings] = partition(
    tastings,
    tasting => buildCigarNameKey(tasting.cigarName) === nameKey,
  );
  const options = [...matchingTastings, ...otherTastings].map(tasting => ({
    value: tasting.id,
    label: tasting.cigarName,
    description: joinDetails(
      formatDate(tasting.takenAt, 'dayMonthYear'),
      tasting.place,
    ),
  }));
  return (
    <RecordLinkField
      label={t('tasting')}
      noLinkLabel={t('noTasting')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
