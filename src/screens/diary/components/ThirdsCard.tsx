import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {CigarIllustration} from '../../../components/drawings/CigarIllustration';
import {THIRD_INDEXES} from '../../../domain/diary/thirds';
import {useCardContentWidth} from '../../../hooks/app/useCardContentWidth';
import {useTastingDimensions} from '../../../hooks/diary/useTastingDimensions';
import {joinDetails} from '../../../i18n/formatting';
import type {Tasting} from '../../../models/tasting';

const NUMERAL_WIDTH = 24;

function ThirdsNotes({thirds}: {thirds: [string, string, string]}): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'thirds'});
  const {fontScale} = useWindowDimensions();
  return (
    <View className="-mb-2">
      <View aria-hidden className="flex-row gap-1 pb-1 pt-2.5">
        {THIRD_INDEXES.map(index => (
          <View
            key={index}
            className="flex-1 items-center border-t-2 border-border pt-1">
            <AppText variant="overline" maxFontSizeMultiplier={1.3}>
              {t(`${index}.shortLabel`)}
            </AppText>
          </View>
        ))}
      </View>
      {THIRD_INDEXES.map(index => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <View
            accessible
            aria-label={joinDetails(
              t(`${index}.label`),
              thirds[index] || t('empty'),
            )}
            className="flex-row gap-2.5 py-2.5">
            <AppText
              variant="heading"
              style={{minWidth: NUMERAL_WIDTH * fontScale}}>
              {t(`${index}.numeral`)}
            </AppText>
            <AppText
              color={thirds[index] ? 'textPrimary' : 'textSecondary'}
              className="flex-1 pt-0.5">
              {thirds[index] || t('empty')}
            </AppText>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

/** The cigar above the notes on each third. */
export function ThirdsCard({tasting}: {tasting: Tasting}): ReactNode {
  const width = useCardContentWidth();
  const dimensions = useTastingDimensions(tasting);
  return (
    <Card>
      {/* Mirrored, so that the foot, which burns first, is on the left. */}
      <View style={{transform: [{scaleX: -1}]}}>
        <CigarIllustration width={width} {...dimensions} />
      </View>
      {tasting.thirds && <ThirdsNotes thirds={tasting.thirds} />}
    </Card>
  );
}
