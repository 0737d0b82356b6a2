import type {ReactNode} from 'react';
import {Controller, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import type {TastingFormValues} from '../../../models/tastingDraft';
import {DurationField} from './DurationField';
import {FlavourPicker} from './FlavourPicker';
import {RatingFields} from './RatingFields';
import {RecentValueField} from './RecentValueField';
import {ScoresField} from './ScoresField';
import {TakenAtField} from './TakenAtField';
import {TastedCigarFields} from './TastedCigarFields';
import {ThirdsFields} from './ThirdsFields';

function SectionTitle({title}: {title: string}): ReactNode {
  return (
    <AppText variant="title" role="heading" className="pt-3">
      {title}
    </AppText>
  );
}

/** The fields of a full tasting, in the order of the smoke. The form comes from the enclosing FormProvider. */
export function TastingFields(): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'form.sections'});
  const {control} = useFormContext<TastingFormValues>();
  return (
    <>
      <TastedCigarFields />

      <SectionTitle title={t('occasion')} />
      <TakenAtField />
      <RecentValueField name="place" />
      <RecentValueField name="drink" />

      <SectionTitle title={t('notes')} />
      <ThirdsFields />
      <Controller
        control={control}
        name="flavours"
        render={({field}) => (
          <FlavourPicker tags={field.value} onChange={field.onChange} />
        )}
      />

      <SectionTitle title={t('verdict')} />
      <ScoresField />
      <RatingFields />
      <DurationField />
    </>
  );
}
