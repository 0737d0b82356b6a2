import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Article} from '../../components/article/Article';
import {Button} from '../../components/Button';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {ContentFallback} from '../../components/states/ContentFallback';
import {EmptyState} from '../../components/states/EmptyState';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {SyncMark} from '../../components/SyncMark';
import {estimateReadingMinutes} from '../../domain/articles/readingTime';
import {useCourse} from '../../hooks/academy/useCourse';
import {useMember} from '../../hooks/session/useSession';
import type {ScreenProps} from '../../navigation/routes';
import {buildProgressId} from '../../services/lessonProgressService';
import {LessonFooter} from './components/LessonFooter';

export function LessonScreen({
  route,
  navigation,
}: ScreenProps<'Lesson'>): ReactNode {
  const {t} = useTranslation(['academy', 'letters']);
  const member = useMember();
  const {sections, lessons, ...state} = useCourse();
  const lesson = lessons.find(({id}) => id === route.params.lessonId);
  const section =
    lesson && sections.find(candidate => candidate.lessons.includes(lesson));

  if (!lesson || !section) {
    return (
      <StackScreen>
        <ContentFallback
          state={state}
          subject={t('subject')}
          skeletonHeights={[120, 360]}>
          <EmptyState
            icon="teacher"
            title={t('missing.title')}
            message={t('missing.message')}>
            <Button label={t('backToAcademy')} onPress={navigation.goBack} />
          </EmptyState>
        </ContentFallback>
      </StackScreen>
    );
  }

  const details = [
    t('lessonPosition', {
      position: section.lessons.indexOf(lesson) + 1,
      total: section.lessons.length,
    }),
    t('letters:readingTime', {minutes: estimateReadingMinutes(lesson.body)}),
  ];
  return (
    <StackScreen
      title={section.academyModule?.title}
      footer={
        <LessonFooter
          lesson={lesson}
          nextLesson={lessons[lessons.indexOf(lesson) + 1]}
        />
      }>
      <ScrollContent>
        {state.isOffline && <OfflineBanner />}
        <Article details={details} title={lesson.title} body={lesson.body} />
        <SyncMark
          collection="progress"
          id={buildProgressId(member.id, lesson.id)}
        />
      </ScrollContent>
    </StackScreen>
  );
}
