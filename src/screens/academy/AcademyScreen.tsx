import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {ContentFallback} from '../../components/states/ContentFallback';
import {EmptyState} from '../../components/states/EmptyState';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {findFirstIncompleteLesson} from '../../domain/academy/course';
import {useCourse} from '../../hooks/academy/useCourse';
import {NewThreadButton} from '../desk/components/NewThreadButton';
import {CourseProgressCard} from './components/CourseProgressCard';
import {ModuleCard} from './components/ModuleCard';

export function AcademyScreen(): ReactNode {
  const {t} = useTranslation('academy');
  const {sections, lessons, ...state} = useCourse();
  const currentSection = sections.find(section =>
    findFirstIncompleteLesson(section.lessons),
  );

  return (
    <StackScreen title={t('title')}>
      {lessons.length > 0 ? (
        <ScrollContent onRefresh={state.refresh}>
          {state.isOffline && <OfflineBanner />}
          <CourseProgressCard lessons={lessons} />
          {sections.map(section => (
            <ModuleCard
              key={section.academyModule?.id ?? ''}
              section={section}
              isCurrent={section === currentSection}
            />
          ))}
        </ScrollContent>
      ) : (
        <ContentFallback
          state={state}
          subject={t('subject')}
          skeletonHeights={[136, 248, 104]}>
          <EmptyState
            icon="teacher"
            title={t('empty.title')}
            message={t('empty.message')}>
            <NewThreadButton
              label={t('empty.action')}
              requestSubject={t('empty.requestSubject')}
            />
          </EmptyState>
        </ContentFallback>
      )}
    </StackScreen>
  );
}
