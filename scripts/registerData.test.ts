import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {loadRegisterCigars} from './registerData';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'register-'));
const filePath = join(temporaryDirectory, 'register.json');
const validRow = {
  brand: 'Cohiba',
  name: 'Siglo VI',
  lengthMm: 150,
  ringGauge: 52,
  strength: 'medium',
};

function loadRows(rows) {
  writeFileSync(filePath, JSON.stringify(rows));
  return loadRegisterCigars(filePath);
}

afterAll(() => rmSync(temporaryDirectory, {recursive: true}));

describe('loadRegisterCigars', () => {
  it('loads all 182 cigars of the default file', () => {
    expect(loadRegisterCigars()).toHaveLength(182);
  });

  it.each([
    ['Serie D No. 4', 'partagas-serie-d-no-4'],
    ['8-9-8', 'partagas-898'],
    ['Magnum 46', 'h-upmann-magnum-46'],
    ['Coronas Claro', 'quai-dorsay-coronas-claro'],
    ['Punch Punch', 'punch-punch'],
  ])('gives "%s" the id "%s"', (name, expectedId) => {
    expect(loadRegisterCigars().find(cigar => cigar.name === name).id).toBe(
      expectedId,
    );
  });

  it('defaults wrapper to Cuban', () => {
    expect(loadRows([validRow])[0].wrapper).toBe('Cuban');
  });

  it.each([
    [
      {vitola: 'Robustos'},
      'This size is commonly called a Robusto. Allow about 55 minutes.',
    ],
    [{vitola: 'Sobresalientes'}, 'Allow about 90 minutes.'],
    [{vitola: 'Unlisted'}, ''],
    [
      {vitola: 'Robustos', notes: 'Best after five years.'},
      'Best after five years.',
    ],
  ])('gives %j the notes "%s"', (fields, expectedNotes) => {
    expect(loadRows([{...validRow, ...fields}])[0].notes).toBe(expectedNotes);
  });

  it.each([
    [{name: 'Siglo I', ringGauge: 0}, /row 2: ringGauge is 0: /],
    [
      {name: 'Siglo I', lengthMm: '102 mm'},
      /row 2: lengthMm is "102 mm": expected a number/,
    ],
    [{name: undefined}, /row 2: name is missing/],
    [{name: 'Siglo I', factroy: 'El Laguito'}, /row 2: .*"factroy"/],
    [{name: 'SIGLO VI'}, /row 2: id "cohiba-siglo-vi" duplicates row 1/],
  ])('names the row and the cause for %j', (fields, expectedMessage) => {
    expect(() => loadRows([validRow, {...validRow, ...fields}])).toThrow(
      expectedMessage,
    );
  });

  it('rejects a file that is not an array', () => {
    expect(() => loadRows(validRow)).toThrow(
      'must contain an array, got object',
    );
  });

  it('reads a file that starts with a byte order mark', () => {
    writeFileSync(filePath, `\uFEFF${JSON.stringify([validRow])}`);

    expect(loadRegisterCigars(filePath)).toMatchObject([validRow]);
  });

  it.each([
    ['CSV', 'brand,name'],
    [
      'Latin-1',
      Buffer.from(JSON.stringify([{...validRow, brand: 'Bolívar'}]), 'latin1'),
    ],
  ])('rejects a %s file', (_format, content) => {
    writeFileSync(filePath, content);

    expect(() => loadRegisterCigars(filePath)).toThrow(
      'register.json is not valid UTF-8 JSON',
    );
  });
});
