import {sortBy} from 'es-toolkit/array/sortBy';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useInventory} from '../../../hooks/humidor/useInventory';
import {joinDetails} from '../../../i18n/formatting';
import {RecordLinkField} from './RecordLinkField';

interface BoxLinkFieldProps {
  value: string | null;
  onChange: (boxId: string | null) => void;
}

/** Edits a tasting's `boxId`. Renders nothing if there is no box to choose. */
export function BoxLinkField({value, onChange}: BoxLinkFieldProps): ReactNode {
  const {t} = useTranslation('humidor');
  const inventory = useInventory();
  // The tasting may hold the last cigar of its box, which must stay selectable.
  const [initialBoxId] = useState(value);
  const options = useMemo(() => {
    const boxOptions = inventory
      .filter(
        ({box, stock}) =>
          stock > 0 || box.id === initialBoxId || box.id === value,
      )
      .map(({box, stock}) => ({
        value: box.id,
        label: box.cigarName,
        description: joinDetails(
          t('stock.left', {count: stock}),
          box.boxCode,
          box.location,
        ),
      }));
    return sortBy(boxOptions, ['label']);
  }, [inventory, initialBoxId, value, t]);

  return (
    <RecordLinkField
      label={t('boxLink.label')}
      hint={t('boxLink.hint')}
      noLinkLabel={t('boxLink.none')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
