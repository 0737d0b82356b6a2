import type {Firestore, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {academyModuleSource} from '../../src/models/academyModule';
import type {DocumentSource} from '../../src/models/documentSource';
import {gatheringSource} from '../../src/models/gathering';
import {lessonSource} from '../../src/models/lesson';
import {letterSource} from '../../src/models/letter';
import {loungeSource} from '../../src/models/lounge';
import {memberSchema} from '../../src/models/member';
import {registerCigarSource} from '../../src/models/registerCigar';
import {listFieldProblems} from './fieldProblems';

const SOURCES: DocumentSource<unknown>[] = [
  gatheringSource,
  registerCigarSource,
  loungeSource,
  academyModuleSource,
  lessonSource,
  letterSource,
  {collection: 'members', schema: memberSchema},
];

/** The Academy lists a lesson without a valid module after all the others. */
function listModuleProblems(validDocuments: QueryDocumentSnapshot[]): string[] {
  const validPaths = new Set(validDocuments.map(document => document.ref.path));
  return validDocuments
    .filter(document => document.ref.parent.id === lessonSource.collection)
    .flatMap(lesson => {
      const moduleId = String(lesson.get('moduleId')).trim();
      return validPaths.has(`${academyModuleSource.collection}/${moduleId}`)
        ? []
        : `${lesson.ref.path}: moduleId is "${moduleId}": expected the id of a valid module`;
    });
}

/** Checks the documents that staff edit, with the schemas that the app uses. */
export async function validateContent(
  firestore: Firestore,
): Promise<{documentCount: number; problems: string[]}> {
  const problems: string[] = [];
  const validDocuments: QueryDocumentSnapshot[] = [];
  let documentCount = 0;
  for (const {collection, schema} of SOURCES) {
    const {docs} = await firestore.collection(collection).get();
    documentCount += docs.length;
    for (const document of docs) {
      const fieldProblems = listFieldProblems(schema, {
        ...document.data(),
        id: document.id,
      });
      problems.push(
        ...fieldProblems.map(problem => `${document.ref.path}: ${problem}`),
      );
      if (fieldProblems.length === 0) {
        validDocuments.push(document);
      }
    }
  }
  return {
    documentCount,
    problems: [...problems, ...listModuleProblems(validDocuments)],
  };
}
