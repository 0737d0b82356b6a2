import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {FactRow} from '../../../components/FactRow';
import type {RegisterCigar} from '../../../models/registerCigar';

export function CigarFactCards({cigar}: {cigar: RegisterCigar}): ReactNode {
  const {t} = useTranslation('register');
  const unknownText = t('detail.unknown');
  return (
    <>
      <Card className="gap-3">
        <FactRow
          facts={[
            {
              label: t('fields.length'),
              value: t('length', {lengthMm: cigar.lengthMm}),
            },
            {label: t('fields.ringGauge'), value: String(cigar.ringGauge)},
            {
              label: t('fields.strength'),
              value: t(`strengths.${cigar.strength}`),
            },
          ]}
        />
        <Divider />
        <FactRow
          facts={[
            {label: t('fields.wrapper'), value: cigar.wrapper || unknownText},
            {label: t('fields.vitola'), value: cigar.vitola || unknownText},
            {label: t('fields.factory'), value: cigar.factory || unknownText},
          ]}
        />
      </Card>
      {cigar.notes ? (
        <Card className="gap-1.5">
          <AppText variant="overline" role="heading">
            {t('fields.notes')}
          </AppText>
          <AppText>{cigar.notes}</AppText>
        </Card>
      ) : null}
    </>
  );
}
