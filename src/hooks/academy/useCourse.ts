import {useMemo} from 'react';
import {buildCourse, type Course} from '../../domain/academy/course';
import {academyModuleSource} from '../../models/academyModule';
import {lessonSource} from '../../models/lesson';
import {mergeLoadStates, type LoadState} from '../content/loadState';
import {useDocuments} from '../content/useDocuments';
import {useRecords} from '../records/useRecords';
import {useRecordsLoadState} from '../records/useSync';

/** The course is empty until the modules, the lessons and the member's progress have all loaded. */
export function useCourse(): Course & LoadState {
  const modules = useDocuments(academyModuleSource);
  const lessons = useDocuments(lessonSource);
  const progress = useRecords('progress');
  const state = mergeLoadStates(modules, lessons, useRecordsLoadState());
  const isReady = state.status === 'ready';
  const course = useMemo(
    () =>
      buildCourse(
        modules.documents,
        isReady ? lessons.documents : [],
        new Set(progress.map(({lessonId}) => lessonId)),
      ),
    [modules.documents, lessons.documents, progress, isReady],
  );
  return {...course, ...state};
}
