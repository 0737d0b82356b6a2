import {previousFriday, subDays, subWeeks} from 'date-fns';
import {toCalendarDate} from '../../src/models/fields';
import {buildProgressId} from '../../src/services/lessonProgressService';
import {writeServerDocuments, writeServerRecords} from '../backend/serverData';
import {buildSeedThreads} from './clubContent/deskThreads';
import {LEAF_MODULE} from './clubContent/leafModule';
import {LETTER_SIGNATURE, SEED_LETTERS} from './clubContent/letters';
import {SEED_LOUNGES} from './clubContent/lounges';
import {STORAGE_MODULE} from './clubContent/storageModule';
import {TASTING_MODULE} from './clubContent/tastingModule';
import {SEED_LOGINS} from './logins';

const SEED_MODULES = [LEAF_MODULE, STORAGE_MODULE, TASTING_MODULE];
const COMPLETED_LESSON_COUNT = 5;

async function seedAcademy(now: Date): Promise<void> {
  const {memberId} = SEED_LOGINS.collector;
  const modules = SEED_MODULES.map(({id, title, summary}, index) => ({
    id,
    title,
    summary,
    order: index + 1,
  }));
  const lessons = SEED_MODULES.flatMap(academyModule =>
    academyModule.lessons.map((lesson, index) => ({
      ...lesson,
      id: `${academyModule.id}-${index + 1}`,
      moduleId: academyModule.id,
      order: index + 1,
    })),
  );
  const progress = lessons
    .slice(0, COMPLETED_LESSON_COUNT)
    .map((lesson, index) => {
      const completedAt = subDays(
        now,
        COMPLETED_LESSON_COUNT - index,
      ).getTime();
      return {
        id: buildProgressId(memberId, lesson.id),
        lessonId: lesson.id,
        completedAt,
        updatedAt: completedAt,
      };
    });
  await Promise.all([
    writeServerDocuments('academyModules', modules),
    writeServerDocuments('lessons', lessons),
    writeServerRecords(memberId, 'progress', progress),
  ]);
}

export async function seedClubContent(now: Date): Promise<void> {
  const letters = SEED_LETTERS.map((letter, index) => ({
    ...letter,
    body: `${letter.body}\n\n${LETTER_SIGNATURE}`,
    issuedOn: toCalendarDate(subWeeks(previousFriday(now), index)),
  }));
  await Promise.all([
    seedAcademy(now),
    writeServerDocuments('lounges', SEED_LOUNGES),
    writeServerDocuments('letters', letters),
    writeServerDocuments('deskThreads', buildSeedThreads(now)),
  ]);
}
