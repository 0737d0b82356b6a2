import {renderScreen} from '../../../dev/jest/renderApp';
import {act, screen} from '@testing-library/react-native';
import {
  buildAcademyModule,
  buildLesson,
} from '../../../dev/testing/clubBuilders';

const documents = {
  academyModules: [
    buildAcademyModule(),
    buildAcademyModule({id: 'tasting', order: 2}),
  ],
  lessons: [
    buildLesson({id: 'first'}),
    buildLesson({moduleId: 'tasting', title: 'The three thirds'}),
  ],
};

async function completeLessonOffline() {
  const testContext = await renderScreen('Lesson', {
    params: {lessonId: 'first'},
    documents,
  });
  const button = await screen.findByLabelText('Mark complete');
  await act(async () => testContext.gateways.network.setOnline(false));
  await testContext.user.press(button);
  return testContext;
}

describe('LessonScreen', () => {
  it('keeps a completion that was made offline', async () => {
    const {session} = await completeLessonOffline();

    expect(session.records.listUnsyncedRecords()).toMatchObject([
      {version: {lessonId: 'first'}},
    ]);
  });

  it('undoes a completion', async () => {
    const {user, session} = await completeLessonOffline();

    await user.press(await screen.findByLabelText('Undo'));

    expect(session.records.listRecords('progress')).toEqual([]);
  });

  it('continues to the first lesson of the next module', async () => {
    const {user} = await completeLessonOffline();

    await user.press(await screen.findByLabelText('Next lesson'));

    expect(await screen.findByText('The three thirds')).toBeOnTheScreen();
  });
});
