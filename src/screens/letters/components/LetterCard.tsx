import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {extractExcerpt} from '../../../components/article/markdownParser';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {GuillochePattern} from '../../../components/drawings/GuillochePattern';
import {HeroCard} from '../../../components/HeroCard';
import {estimateReadingMinutes} from '../../../domain/articles/readingTime';
import {formatDate} from '../../../i18n/formatting';
import type {Letter} from '../../../models/letter';

interface LetterCardProps {
  letter: Letter;
  isLatest: boolean;
  isUnread: boolean;
}

export function LetterCard({
  letter,
  isLatest,
  isUnread,
}: LetterCardProps): ReactNode {
  const {t} = useTranslation('letters');
  const {navigate} = useNavigation();
  const excerpt = useMemo(() => extractExcerpt(letter.body), [letter.body]);
  const dateRow = (
    <View className="min-h-[26px] flex-row items-center gap-3">
      <AppText
        variant="overline"
        maxFontSizeMultiplier={1.5}
        className="flex-1">
        {formatDate(letter.issuedOn, 'longDate')}
      </AppText>
      {isUnread && <Badge label={t('unread')} isEmphasized={isLatest} />}
    </View>
  );

  function openLetter(): void {
    navigate('Letter', {letterId: letter.id});
  }

  if (isLatest) {
    return (
      <HeroCard
        onPress={openLetter}
        decoration={
          <GuillochePattern size={240} className="absolute -right-24 -top-36" />
        }
        className="gap-2">
        {dateRow}
        <AppText variant="title" numberOfLines={3}>
          {letter.title}
        </AppText>
        <AppText color="textSecondary" numberOfLines={3}>
          {excerpt}
        </AppText>
        <View className="flex-row pt-1">
          <Badge
            icon="clock"
            label={t('readingTime', {
              minutes: estimateReadingMinutes(letter.body),
            })}
          />
        </View>
      </HeroCard>
    );
  }
  return (
    <Card onPress={openLetter} className="gap-0.5 pt-3">
      {dateRow}
      <AppText variant="heading" numberOfLines={2}>
        {letter.title}
      </AppText>
      <AppText variant="caption" numberOfLines={2}>
        {excerpt}
      </AppText>
    </Card>
  );
}
