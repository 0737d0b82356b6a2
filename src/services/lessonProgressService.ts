import type {MemberClient} from './memberClient';

export function buildProgressId(memberId: string, lessonId: string): string {
  return `${memberId}_${lessonId}`;
}

export function setLessonComplete(
  {memberId, records}: MemberClient,
  lessonId: string,
  isComplete: boolean,
): Promise<void> {
  const id = buildProgressId(memberId, lessonId);
  return records.commitChanges(() => [
    isComplete
      ? {
          type: 'save',
          collection: 'progress',
          content: {id, lessonId, completedAt: Date.now()},
        }
      : {type: 'delete', collection: 'progress', id},
  ]);
}
