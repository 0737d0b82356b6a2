import {Fragment, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Divider} from '../../../components/Divider';
import {Icon} from '../../../components/Icon';
import {ProgressBar} from '../../../components/ProgressBar';
import {
  calculatePercentComplete,
  type CourseSection,
} from '../../../domain/academy/course';
import {LessonRow} from './LessonRow';

interface ModuleCardProps {
  section: CourseSection;
  /** The current module is expanded until the member collapses it. */
  isCurrent: boolean;
}

export function ModuleCard({
  section: {academyModule, lessons},
  isCurrent,
}: ModuleCardProps): ReactNode {
  const {t} = useTranslation('academy');
  const [isExpandedByMember, setIsExpandedByMember] = useState<boolean>();
  const isExpanded = isExpandedByMember ?? isCurrent;
  const percent = calculatePercentComplete(lessons);

  return (
    <View className="rounded-card bg-surface px-4">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpandedByMember(!isExpanded)}
        className="gap-2.5 py-4 active:opacity-60">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <AppText variant="heading" className="max-w-full">
              {academyModule?.title ?? t('otherLessons')}
            </AppText>
            {percent === 100 ? (
              <Badge label={t('complete')} isEmphasized />
            ) : (
              <AppText variant="caption">{t('percent', {percent})}</AppText>
            )}
          </View>
          <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={16} />
        </View>
        <ProgressBar fraction={percent / 100} />
      </Pressable>
      {isExpanded && (
        <View className="-mt-1 pb-1.5">
          {academyModule?.summary ? (
            <AppText variant="caption" className="pb-1">
              {academyModule.summary}
            </AppText>
          ) : null}
          {lessons.map((lesson, index) => (
            <Fragment key={lesson.id}>
              {index > 0 && <Divider />}
              <LessonRow lesson={lesson} />
            </Fragment>
          ))}
        </View>
      )}
    </View>
  );
}
