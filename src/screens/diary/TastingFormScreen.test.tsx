import {renderScreen} from '../../../dev/jest/renderApp';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  buildBox,
  buildLedgerEntry,
  buildTasting,
} from '../../../dev/testing/builders';
import {
  buildRegisterCigar,
  buildTastingDraft,
} from '../../../dev/testing/diaryBuilders';
import {readTastingDrafts} from '../../services/tastingDraftService';

const draft = buildTastingDraft('draft', {
  cigarName: 'Trinidad Reyes',
  rating: 4,
});
const storedValues = {'draft/tasting/draft': draft};
const boxes = [buildBox({id: 'box', registerCigarId: 'partagas-serie-d-no-4'})];
const ledger = [buildLedgerEntry({boxId: 'box'})];

async function renderForm(options = {}) {
  const testContext = await renderScreen('TastingForm', {
    documents: {registerCigars: [buildRegisterCigar()]},
    ...options,
  });
  const {user, session} = testContext;
  await screen.findByLabelText('Cigar');
  return {
    ...testContext,
    fillField: (label, text) => user.paste(screen.getByLabelText(label), text),
    pressControl: async label =>
      user.press(await screen.findByLabelText(label)),
    listTastings: () => session.records.listRecords('tastings'),
    listDrafts: () => readTastingDrafts(session.storage),
  };
}

describe('TastingFormScreen', () => {
  it('fills the vitola of a chosen register cigar', async () => {
    const {user, pressControl} = await renderForm();
    await user.type(screen.getByLabelText('Cigar'), 'pa', {skipBlur: true});

    await pressControl('Partagás Serie D No. 4');

    expect(screen.getByLabelText('Vitola')).toHaveDisplayValue('Robustos');
  });

  it('clears an autofilled vitola when the name changes', async () => {
    const {fillField} = await renderForm();
    await fillField('Cigar', 'partagas d4');

    await fillField('Cigar', 'Farm roll');

    expect(screen.getByLabelText('Vitola')).toHaveDisplayValue('');
  });

  it('keeps a typed vitola when the name changes', async () => {
    const {fillField} = await renderForm();
    await fillField('Vitola', 'Toro');

    await fillField('Cigar', 'Farm roll');

    expect(screen.getByLabelText('Vitola')).toHaveDisplayValue('Toro');
  });

  it('lets a screen reader adjust a score', async () => {
    await renderForm();

    await act(async () =>
      fireEvent(screen.getByLabelText('Draw'), 'accessibilityAction', {
        nativeEvent: {actionName: 'increment'},
      }),
    );

    expect(screen.getByLabelText('Draw')).toHaveAccessibilityValue({
      text: '1 out of 10',
    });
  });

  it('extends a quick entry into a full tasting', async () => {
    const {pressControl, listTastings} = await renderForm({
      params: {tastingId: 'quick'},
      records: {tastings: [buildTasting({id: 'quick'})]},
    });
    await pressControl('Spice');
    await pressControl('Black pepper');

    await pressControl('Save');

    expect(listTastings()).toMatchObject([
      {id: 'quick', kind: 'full', flavours: ['blackPepper']},
    ]);
  });

  it('links the box that it was opened for', async () => {
    const {pressControl, listTastings} = await renderForm({
      params: {boxId: 'box'},
      records: {boxes, ledger},
    });
    await pressControl('4 stars');

    await pressControl('Save');

    expect(listTastings()).toMatchObject([
      {cigarName: 'Partagás Serie D No. 4', boxId: 'box'},
    ]);
  });

  it('fills the cigar of a chosen box', async () => {
    const {user, pressControl} = await renderForm({records: {boxes, ledger}});
    await pressControl(/^From your humidor/);

    await user.press(screen.getByText('Partagás Serie D No. 4'));

    expect(screen.getByLabelText('Cigar')).toHaveDisplayValue(
      'Partagás Serie D No. 4',
    );
  });

  it('keeps the draft when the box is out of stock', async () => {
    const {pressControl, listDrafts} = await renderForm({
      params: {boxId: 'box'},
      records: {boxes},
    });
    await pressControl('4 stars');

    await pressControl('Save');

    expect(await screen.findByText('Only 0 left')).toBeOnTheScreen();
    expect(await listDrafts()).toHaveLength(1);
  });
});

describe('a tasting draft', () => {
  it('stores invalid text as it is typed', async () => {
    const {fillField, listDrafts} = await renderForm();

    await fillField('One line', 'a'.repeat(141));

    expect(await listDrafts()).toMatchObject([
      {values: {line: 'a'.repeat(141)}},
    ]);
  });

  it('is removed when the form returns to its initial values', async () => {
    const {pressControl, listDrafts} = await renderForm();
    await pressControl('Cedar');

    await pressControl('Cedar');

    expect(await listDrafts()).toEqual([]);
  });

  it('is listed on Home after leaving the form', async () => {
    const {fillField, pressControl} = await renderForm();
    await fillField('Cigar', 'Farm roll');

    await pressControl('Back');

    expect(
      await screen.findByRole('button', {name: /Tasting in progress/}),
    ).toHaveTextContent(/Farm roll/);
  });

  it('is removed by a save', async () => {
    const {pressControl, listDrafts} = await renderForm({storedValues});

    await pressControl('Save');

    expect(await listDrafts()).toEqual([]);
  });

  it.each([
    ['Discard', []],
    ['Keep editing', [draft]],
  ])('follows the answer "%s" to a discard', async (answer, expectedDrafts) => {
    const {pressControl, listDrafts} = await renderForm({storedValues});
    await pressControl('Discard draft');

    await pressControl(answer);

    expect(await listDrafts()).toEqual(expectedDrafts);
  });

  it('is unchanged by starting another tasting', async () => {
    const {fillField, pressControl, listDrafts} = await renderForm({
      storedValues,
    });
    await pressControl('Keep it and start another');

    await fillField('Cigar', 'Farm roll');

    expect(await listDrafts()).toMatchObject([
      {values: {cigarName: 'Farm roll', rating: 0}},
      draft,
    ]);
  });

  it('asks before leaving if it could not be stored', async () => {
    const {member, fillField, pressControl} = await renderForm();
    jest
      .spyOn(createAsyncStorage(`member-${member.id}`), 'setMany')
      .mockRejectedValue(new Error('SQLITE_FULL'));
    await fillField('First third', 'Hay');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
