import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import type {CourseLesson} from '../../../domain/academy/course';
import {useSetLessonComplete} from '../../../hooks/academy/useSetLessonComplete';

interface LessonFooterProps {
  lesson: CourseLesson;
  nextLesson: CourseLesson | undefined;
}

export function LessonFooter({
  lesson,
  nextLesson,
}: LessonFooterProps): ReactNode {
  const {t} = useTranslation(['academy', 'common']);
  const navigation = useNavigation();
  const completeAction = useSetLessonComplete(lesson.id);

  if (!lesson.isComplete) {
    return (
      <Button
        icon="checkCircle"
        label={t('markComplete')}
        isBusy={completeAction.isRunning}
        onPress={() => completeAction.run(true)}
      />
    );
  }
  return (
    <>
      <View className="flex-row items-center gap-2.5 rounded-card bg-surface py-1 pl-4 pr-1">
        <Icon name="checkCircle" isFilled />
        <AppText
          variant="bodyMedium"
          accessibilityLiveRegion="polite"
          className="flex-1">
          {t('complete')}
        </AppText>
        <Button
          isCompact
          variant="text"
          label={t('common:actions.undo')}
          onPress={() => completeAction.run(false)}
        />
      </View>
      {nextLesson ? (
        <Button
          label={t('nextLesson')}
          onPress={() =>
            navigation.dispatch(
              StackActions.replace('Lesson', {lessonId: nextLesson.id}),
            )
          }
        />
      ) : (
        <Button label={t('backToAcademy')} onPress={navigation.goBack} />
      )}
    </>
  );
}
