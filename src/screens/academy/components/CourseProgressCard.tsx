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
import {ProgressRing} from './ProgressRing';

// Below this window width, a long word in the title style does not fit beside the ring.
const WIDE_WINDOW_WIDTH = 360;

export function CourseProgressCard({
  lessons,
}: {
  lessons: CourseLesson[];
}): ReactNode {
  const {t} = useTranslation('academy');
  const {navigate} = useNavigation();
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width / fontScale < WIDE_WINDOW_WIDTH;
  const nextLesson = findFirstIncompleteLesson(lessons);
  return (
    <HeroCard
      onPress={
        nextLesson && (() => navigate('Lesson', {lessonId: nextLesson.id}))
      }
      className="m-1 flex-row items-center gap-4">
      <ProgressRing percent={calculatePercentComplete(lessons)} />
      <View className="flex-1 gap-0.5">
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
