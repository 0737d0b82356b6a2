import {renderScreen} from '../../../dev/jest/renderApp';
import {act, screen} from '@testing-library/react-native';
import {buildLetter} from '../../../dev/testing/clubBuilders';
import {fetchDocuments} from '../../services/documentService';

const letter = buildLetter({id: 'spring', title: 'First title'});
const params = {letterId: letter.id};

describe('useDocuments', () => {
  it('keeps a live update over the result of an earlier fetch', async () => {
    const {backend, session} = await renderScreen('Letter', {
      params,
      documents: {letters: [letter]},
    });
    let resolveFetch;
    jest
      .mocked(fetchDocuments)
      .mockReturnValueOnce(new Promise(resolve => (resolveFetch = resolve)));

    await act(async () => {
      const refetch = session.queryClient.refetchQueries({
        queryKey: ['documents', 'cache/letters'],
      });
      backend.setDocuments('letters', [{...letter, title: 'Second title'}]);
      resolveFetch([letter]);
      await refetch;
    });

    expect(await screen.findByText('Second title')).toBeOnTheScreen();
  });
});

describe('useDocument', () => {
  it('reports the deletion of a document that it found by lookup', async () => {
    const serverLetters = [];
    const {backend} = await renderScreen('Letter', {
      params,
      documents: {letters: [letter]},
    });
    await act(async () => {
      backend.setDocuments('letters', serverLetters);
      serverLetters.push({...letter, title: 'Found by lookup'});
    });
    await screen.findByText('Found by lookup');
    await act(async () => backend.setDocuments('letters', [letter]));
    await screen.findByText('First title');

    await act(async () => backend.setDocuments('letters', []));

    expect(await screen.findByText('Letter not found')).toBeOnTheScreen();
  });
});
