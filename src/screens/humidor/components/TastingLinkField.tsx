import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useTastings} from '../../../hooks/diary/useTastings';
import {useRecords} from '../../../hooks/records/useRecords';
import {formatDate, joinDetails} from '../../../i18n/formatting';
import {RecordLinkField} from './RecordLinkField';

const OPTION_MAX_COUNT = 30;

interface TastingLinkFieldProps {
  value: string | null;
  onChange: (tastingId: string | null) => void;
}

/** Offers the latest tastings that have no box, or whose box is deleted. */
export function TastingLinkField(props: TastingLinkFieldProps): ReactNode {
  const {t} = useTranslation('humidor', {keyPrefix: 'stockForm'});
  const boxIds = new Set(useRecords('boxes').map(box => box.id));
  const options = useTastings()
    .filter(
      ({id, boxId}) =>
        boxId === null || !boxIds.has(boxId) || id === props.value,
    )
    .slice(0, OPTION_MAX_COUNT)
    .map(({id, cigarName, takenAt, place}) => ({
      value: id,
      label: cigarName,
      description: joinDetails(formatDate(takenAt, 'dayMonthYear'), place),
    }));
  return (
    <RecordLinkField
      {...props}
      label={t('tasting')}
      noLinkLabel={t('noTasting')}
      options={options}
    />
  );
}
