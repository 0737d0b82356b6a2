import {range} from 'es-toolkit/math';
import {
  buildAcademyModule,
  buildLesson,
} from '../../../dev/testing/clubBuilders';
import {buildCourse, calculatePercentComplete} from './course';

const modules = [
  buildAcademyModule({id: 'tasting', order: 2}),
  buildAcademyModule({id: 'leaf', order: 1}),
];

describe('buildCourse', () => {
  it('orders lessons by module, then by number, with unnumbered ones last', () => {
    const lessons = [
      buildLesson({id: 'd', moduleId: 'tasting', order: 1}),
      buildLesson({id: 'c', order: null}),
      buildLesson({id: 'b', order: 10}),
      buildLesson({id: 'a', order: 2}),
    ];

    const course = buildCourse(modules, lessons, new Set());

    expect(course.lessons.map(({id}) => id)).toEqual(['a', 'b', 'c', 'd']);
  });

  it('omits a module without lessons', () => {
    expect(
      buildCourse(modules, [buildLesson()], new Set()).sections,
    ).toMatchObject([{academyModule: {id: 'leaf'}}]);
  });

  it('keeps a lesson whose module is missing', () => {
    const course = buildCourse(
      modules,
      [buildLesson({id: 'a', moduleId: 'removed'})],
      new Set(),
    );

    expect(course.sections).toMatchObject([
      {academyModule: null, lessons: [{id: 'a'}]},
    ]);
  });

  it.each([
    ['add a lesson', ['a', 'b', 'c', 'd'], 50],
    ['remove a completed lesson', ['a', 'c'], 50],
    ['remove the only incomplete lesson', ['a', 'b'], 100],
    ['remove every lesson', [], 0],
  ])(
    'recalculates 2 of 3 complete when staff %s',
    (_change, lessonIds, expectedPercent) => {
      const course = buildCourse(
        modules,
        lessonIds.map(id => buildLesson({id})),
        new Set(['a', 'b']),
      );

      expect(calculatePercentComplete(course.lessons)).toBe(expectedPercent);
    },
  );
});

describe('calculatePercentComplete', () => {
  it.each([
    [5, 12, 42],
    [1, 300, 1],
    [299, 300, 99],
  ])('rounds %d of %d to %d', (completeCount, lessonCount, expectedPercent) => {
    const lessons = range(lessonCount).map(index => ({
      isComplete: index < completeCount,
    }));

    expect(calculatePercentComplete(lessons)).toBe(expectedPercent);
  });
});
