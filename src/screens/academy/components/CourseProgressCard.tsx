import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {HeroCard} from '../../../components/HeroCard';
import {
  calculatePercentComplete,
  countCompleteLessons,
  findFirstIncompleteLesson,
  type CourseLesson,
} from '../../../domain/academy/course';
import {useIsNarrowWindow} from '../../../hooks/app/useIsNarrowWindow';
import {ProgressRing} from './ProgressRing';

// With less width than this beside the ring, the text moves below it.
const MIN_TEXT_WIDTH = 120;

export function CourseProgressCard({
  lessons,
}: {
  lessons: CourseLesson[];
}): ReactNode {
  const {t} = useTranslation('academy');
  const {navigate} = useNavigation();
  const {fontScale} = useWindowDimensions();
  const isNarrow = useIsNarrowWindow();
  const nextLesson = findFirstIncompleteLesson(lessons);
  return (
    <HeroCard
      onPress={
        nextLesson && (() => navigate('Lesson', {lessonId: nextLesson.id}))
      }
      className="m-1 flex-row flex-wrap items-center gap-4">
      <ProgressRing percent={calculatePercentComplete(lessons)} />
      <View
        className="shrink grow gap-0.5"
        style={{flexBasis: MIN_TEXT_WIDTH * fontScale}}>
        <AppText variant="overline">
          {nextLesson ? t('upNext') : t('finished.overline')}
        </AppText>
        <AppText variant={isNarrow ? 'heading' : 'title'} numberOfLines={3}>
          {nextLesson?.title ?? t('finished.title')}
        </AppText>
        <AppText variant="caption">
          {t('completeCount', {
            completeCount: countCompleteLessons(lessons),
            count: lessons.length,
          })}
        </AppText>
      </View>
    </HeroCard>
  );
}
