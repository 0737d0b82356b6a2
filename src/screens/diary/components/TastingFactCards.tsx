import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {FactRow} from '../../../components/FactRow';
import {SCORE_NAMES, type Scores} from '../../../domain/diary/scores';
import {useCardContentWidth} from '../../../hooks/app/useCardContentWidth';
import {joinDetails} from '../../../i18n/formatting';
import type {Tasting} from '../../../models/tasting';

// The width of the four scores side by side, at the default text size.
const SCORE_ROW_WIDTH = 240;

export function ScoresCard({scores}: {scores: Scores}): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'scores'});
  const {fontScale} = useWindowDimensions();
  const canFitOneRow = useCardContentWidth() >= SCORE_ROW_WIDTH * fontScale;
  return (
    <Card className="flex-row flex-wrap gap-3">
      {SCORE_NAMES.map(scoreName => (
        <View
          key={scoreName}
          accessible
          aria-label={joinDetails(
            t(scoreName),
            t('value', {score: scores[scoreName]}),
          )}
          className={`grow items-center ${canFitOneRow ? '' : 'basis-2/5'}`}>
          <AppText variant="title">{scores[scoreName]}</AppText>
          <AppText variant="caption" maxFontSizeMultiplier={1.4}>
            {t(scoreName)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

export function TastingFactsCard({tasting}: {tasting: Tasting}): ReactNode {
  const {t} = useTranslation('diary');
  const {drink, durationMin, vitola} = tasting;
  const facts = [
    {label: t('form.drink'), value: drink ?? ''},
    {
      label: t('detail.duration'),
      value: durationMin ? t('detail.minutes', {minutes: durationMin}) : '',
    },
    {label: t('form.vitola'), value: vitola ?? ''},
  ].filter(fact => fact.value !== '');
  return facts.length > 0 ? (
    <Card>
      <FactRow facts={facts} />
    </Card>
  ) : null;
}
