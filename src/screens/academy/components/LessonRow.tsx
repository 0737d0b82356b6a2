import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import type {CourseLesson} from '../../../domain/academy/course';

export function LessonRow({lesson}: {lesson: CourseLesson}): ReactNode {
  const {t} = useTranslation('academy');
  const {navigate} = useNavigation();
  const {id, title, isComplete} = lesson;
  return (
    <Pressable
      role="button"
      aria-label={isComplete ? t('completeLesson', {title}) : title}
      onPress={() => navigate('Lesson', {lessonId: id})}
      className="min-h-12 flex-row items-center gap-3 py-2.5 active:opacity-60">
      {isComplete ? (
        <Icon name="checkCircle" size={24} isFilled />
      ) : (
        <View className="m-0.5 h-5 w-5 rounded-full border-[1.5px] border-primary" />
      )}
      <AppText className="flex-1">{title}</AppText>
      <Icon name="chevronRight" size={16} />
    </Pressable>
  );
}
