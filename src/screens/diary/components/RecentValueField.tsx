import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TextFieldWithChips} from '../../../components/form/TextFieldWithChips';
import {listRecentValues} from '../../../domain/diary/recentValues';
import {useTastings} from '../../../hooks/diary/useTastings';

const RECENT_VALUE_COUNT = 5;

/** A field of a tasting form that offers the diary's latest values. */
export function RecentValueField({name}: {name: 'place' | 'drink'}): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'form'});
  const tastings = useTastings();
  const recentValues = useMemo(
    () => listRecentValues(tastings, name, RECENT_VALUE_COUNT),
    [tastings, name],
  );
  return (
    <TextFieldWithChips
      name={name}
      label={t(name)}
      placeholder={t(`${name}Placeholder`)}
      autoCapitalize={name === 'place' ? 'words' : 'sentences'}
      suggestions={recentValues}
    />
  );
}
