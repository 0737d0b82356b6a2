import {sortBy} from 'es-toolkit/array/sortBy';
import {clamp} from 'es-toolkit/math/clamp';
import type {AcademyModule} from '../../models/academyModule';
import type {Lesson} from '../../models/lesson';

export interface CourseLesson extends Lesson {
  isComplete: boolean;
}

export interface CourseSection {
  /** Null for the lessons whose module is missing or invalid. */
  academyModule: AcademyModule | null;
  lessons: CourseLesson[];
}

export interface Course {
  sections: CourseSection[];
  /** Every lesson, in reading order. */
  lessons: CourseLesson[];
}

function sortByOrder<T extends Lesson | AcademyModule>(items: T[]): T[] {
  return sortBy(items, [item => item.order ?? Infinity, item => item.title]);
}

/** Progress on a removed lesson is ignored, and a module without lessons is omitted. */
export function buildCourse(
  modules: AcademyModule[],
  lessons: Lesson[],
  completedLessonIds: ReadonlySet<string>,
): Course {
  const sectionsByModuleId = new Map<string, CourseSection>(
    sortByOrder(modules).map(academyModule => [
      academyModule.id,
      {academyModule, lessons: []},
    ]),
  );
  const defaultSection: CourseSection = {academyModule: null, lessons: []};
  for (const lesson of sortByOrder(lessons)) {
    const section = sectionsByModuleId.get(lesson.moduleId) ?? defaultSection;
    section.lessons.push({
      ...lesson,
      isComplete: completedLessonIds.has(lesson.id),
    });
  }
  const sections = [...sectionsByModuleId.values(), defaultSection].filter(
    section => section.lessons.length > 0,
  );
  return {sections, lessons: sections.flatMap(section => section.lessons)};
}

export function countCompleteLessons(lessons: CourseLesson[]): number {
  return lessons.filter(lesson => lesson.isComplete).length;
}

/** Rounding never gives 0 or 100 while only some of `lessons` are complete. */
export function calculatePercentComplete(lessons: CourseLesson[]): number {
  const completeCount = countCompleteLessons(lessons);
  if (completeCount === 0) {
    return 0;
  }
  if (completeCount === lessons.length) {
    return 100;
  }
  return clamp(Math.round((100 * completeCount) / lessons.length), 1, 99);
}

export function findFirstIncompleteLesson(
  lessons: CourseLesson[],
): CourseLesson | undefined {
  return lessons.find(lesson => !lesson.isComplete);
}
