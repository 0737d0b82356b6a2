import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {adminFirestore} from '../../dev/backend/emulatorAdmin';
import {generateId} from '../../src/services/ids';
import {runAdminCommand} from './runAdminCommand';

describe('import-register', () => {
  const cigar = {
    brand: 'Import',
    name: 'Sample',
    lengthMm: 124,
    ringGauge: 50,
    strength: 'full',
    notes: 'From the file',
  };
  const cigarReference = adminFirestore.doc('registerCigars/import-sample');
  const inputDirectory = mkdtempSync(path.join(tmpdir(), 'register-'));

  function importRows(rows, ...options) {
    const filePath = path.join(inputDirectory, 'cigars.json');
    writeFileSync(filePath, JSON.stringify(rows));
    return runAdminCommand('import-register', filePath, ...options);
  }

  afterEach(() => cigarReference.delete());
  afterAll(() => rmSync(inputDirectory, {recursive: true}));

  it('adds the cigars of a file', async () => {
    await importRows([cigar]);

    expect((await cigarReference.get()).data()).toMatchObject(cigar);
  });

  it.each([
    [[], 'From the console'],
    [['--overwrite'], 'From the file'],
  ])('with options %j leaves the notes "%s"', async (options, expected) => {
    await cigarReference.set({...cigar, notes: 'From the console'});

    await importRows([cigar], ...options);

    expect((await cigarReference.get()).get('notes')).toBe(expected);
  });

  it('writes nothing if any row is invalid', async () => {
    await expect(importRows([cigar, {brand: 'Import'}])).rejects.toThrow(
      'row 2',
    );

    expect((await cigarReference.get()).exists).toBe(false);
  });
});

describe('validate-content', () => {
  const lessonReference = adminFirestore.doc(`lessons/${generateId()}`);

  afterEach(() => lessonReference.delete());

  it('names the document and field that the app would skip', async () => {
    await lessonReference.set({moduleId: 'leaf', title: 'Wrappers'});

    await expect(runAdminCommand('validate-content')).rejects.toThrow(
      `${lessonReference.path}: body is missing`,
    );
  });

  it('names a lesson whose module does not exist', async () => {
    await lessonReference.set({
      moduleId: 'unknown',
      title: 'Wrappers',
      body: 'Text',
    });

    await expect(runAdminCommand('validate-content')).rejects.toThrow(
      `${lessonReference.path}: moduleId is "unknown"`,
    );
  });
});
