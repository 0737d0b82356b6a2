import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {ListRow} from '../../../components/ListRow';
import type {CigarSummary} from '../../../domain/diary/statistics';
import {joinDetails} from '../../../i18n/formatting';
import {formatAverageRating} from '../diaryFormatting';

export function TopCigarsCard({cigars}: {cigars: CigarSummary[]}): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'statistics'});
  const navigation = useNavigation();
  return (
    <Card className="pb-1.5">
      <AppText variant="overline" role="heading">
        {t('topCigars')}
      </AppText>
      {cigars.map(
        ({cigarName, registerCigarId, count, averageRating}, index) => (
          <Fragment key={registerCigarId ?? cigarName}>
            {index > 0 && <Divider />}
            <View className="flex-row items-center gap-2">
              <AppText variant="heading" className="min-w-5">
                {index + 1}
              </AppText>
              <View className="flex-1">
                <ListRow
                  label={cigarName}
                  description={joinDetails(
                    t('times', {count}),
                    t('average', {rating: formatAverageRating(averageRating)}),
                  )}
                  onPress={
                    registerCigarId
                      ? () =>
                          navigation.navigate('RegisterCigar', {
                            cigarId: registerCigarId,
                          })
                      : undefined
                  }
                />
              </View>
            </View>
          </Fragment>
        ),
      )}
    </Card>
  );
}
