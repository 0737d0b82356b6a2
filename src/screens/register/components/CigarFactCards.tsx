import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {FactRow} from '../../../components/FactRow';
import {RowGroup} from '../../../components/ListRow';
import type {RegisterCigar} from '../../../models/registerCigar';

const TEXT_FIELD_NAMES = ['vitola', 'wrapper', 'factory'] as const;

export function CigarFactCards({cigar}: {cigar: RegisterCigar}): ReactNode {
  const {t} = useTranslation('register');
  return (
    <>
      <RowGroup>
        <View className="pb-3 pt-2.5">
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
        </View>
        {TEXT_FIELD_NAMES.map(fieldName => (
          <DetailRow
            key={fieldName}
            label={t(`fields.${fieldName}`)}
            value={cigar[fieldName] || t('detail.unknown')}
          />
        ))}
      </RowGroup>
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
