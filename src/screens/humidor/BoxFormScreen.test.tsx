import {renderScreen} from '../../../dev/jest/renderApp';
import {screen} from '@testing-library/react-native';
import {buildHumidorRecords} from '../../../dev/testing/humidorBuilders';

async function renderFilledForm() {
  const testContext = await renderScreen('BoxForm');
  await testContext.user.paste(screen.getByLabelText('Cigar'), 'House Blend');
  await testContext.user.paste(screen.getByLabelText('Quantity'), '10');
  return testContext;
}

async function pickDate(user, name, date) {
  await user.press(screen.getByRole('button', {name}));
  await user.paste(screen.getByLabelText('Picker value'), date);
  await user.press(screen.getByRole('button', {name: 'Done'}));
}

async function submitForm({user, session}) {
  await user.press(screen.getByRole('button', {name: 'Save'}));
  return session.records.listRecords('boxes')[0];
}

describe('BoxFormScreen', () => {
  it('decodes the box code as it is typed', async () => {
    const {user} = await renderScreen('BoxForm');

    await user.type(screen.getByLabelText('Box code'), 'jm ase', {
      skipBlur: true,
    });

    expect(screen.getByText('H. Upmann factory · June 1994')).toBeOnTheScreen();
  });

  it('shows neither a date nor a failure while the factory is being typed', async () => {
    const {user} = await renderScreen('BoxForm');

    await user.type(screen.getByLabelText('Box code'), 'ESL', {skipBlur: true});

    expect(screen.queryByText(/April 1995|Could not decode/)).toBeNull();
  });

  it('saves an unknown code as typed', async () => {
    const testContext = await renderFilledForm();

    await testContext.user.paste(screen.getByLabelText('Box code'), 'xyz 1');

    expect(screen.getByText('Could not decode')).toBeOnTheScreen();
    expect(await submitForm(testContext)).toMatchObject({
      boxCode: 'xyz 1',
      decoded: {factory: null, month: null, year: null},
    });
  });

  it('derives readyOn from the purchase date and ageing months', async () => {
    const testContext = await renderFilledForm();

    await testContext.user.paste(screen.getByLabelText('Ageing months'), '18');
    await pickDate(testContext.user, /^Purchase date/, '2026-03-01');

    expect((await submitForm(testContext)).readyOn).toBe('2027-09-01');
  });

  it('prefers a ready date picked after the ageing months', async () => {
    const testContext = await renderFilledForm();

    await testContext.user.paste(screen.getByLabelText('Ageing months'), '18');
    await pickDate(testContext.user, /^Ready date/, '2031-05-04');

    expect((await submitForm(testContext)).readyOn).toBe('2031-05-04');
  });

  it('restores the saved ready date when the ageing months are cleared', async () => {
    const testContext = await renderScreen('BoxForm', {
      params: {boxId: 'box'},
      records: buildHumidorRecords({id: 'box', readyOn: '2030-02-03'}),
    });

    await testContext.user.paste(screen.getByLabelText('Ageing months'), '6');
    await testContext.user.clear(screen.getByLabelText('Ageing months'));

    expect((await submitForm(testContext)).readyOn).toBe('2030-02-03');
  });

  it('changes only the edited field of a box', async () => {
    const records = buildHumidorRecords({id: 'box', readyOn: '2030-02-03'});
    const testContext = await renderScreen('BoxForm', {
      params: {boxId: 'box'},
      records,
    });

    await testContext.user.paste(screen.getByLabelText('Price'), '412,50');

    expect(await submitForm(testContext)).toEqual({
      ...records.boxes[0],
      price: 412.5,
      updatedAt: expect.any(Number),
    });
  });
});
