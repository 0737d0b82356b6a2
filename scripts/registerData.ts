import {readFileSync} from 'node:fs';
import * as z from 'zod';
import {getCigarFullName} from '../src/domain/register/cigarNames';
import {normalizeSearchText} from '../src/domain/search';
import {findVitola} from '../src/domain/vitolas';
import {
  registerCigarSchema,
  type RegisterCigar,
} from '../src/models/registerCigar';
import {listFieldProblems} from './admin/fieldProblems';

// Every Habano has a Cuban wrapper.
const rowSchema = registerCigarSchema
  .omit({id: true})
  .extend({wrapper: z.string().default('Cuban')})
  .strict();

function readRows(filePath: string): unknown[] {
  const bytes = readFileSync(filePath);
  let rows: unknown;
  try {
    rows = JSON.parse(new TextDecoder('utf-8', {fatal: true}).decode(bytes));
  } catch (error) {
    throw new Error(`${filePath} is not valid UTF-8 JSON: ${error}`, {
      cause: error,
    });
  }
  if (!Array.isArray(rows)) {
    throw new Error(`${filePath} must contain an array, got ${typeof rows}`);
  }
  return rows;
}

/** States only what the vitola table supports. An unknown `vitolaName` gives no notes. */
function buildNotes(vitolaName: string): string {
  const vitola = findVitola(vitolaName);
  if (!vitola) {
    return '';
  }
  const smokingTime = `Allow about ${vitola.smokingMinutes} minutes.`;
  return vitola.commonName
    ? `This size is commonly called a ${vitola.commonName}. ${smokingTime}`
    : smokingTime;
}

function parseRow(row: unknown, rowLocation: string): RegisterCigar {
  const result = rowSchema.safeParse(row);
  if (!result.success) {
    const problems = listFieldProblems(rowSchema, row);
    throw new Error(`${rowLocation}: ${problems.join('; ')}`);
  }
  const cigar = result.data;
  return {
    ...cigar,
    id: normalizeSearchText(getCigarFullName(cigar)).replaceAll(' ', '-'),
    notes: cigar.notes || buildNotes(cigar.vitola),
  };
}

/**
 * Reads and validates a register file. Each id is a slug of the full name, so a repeated
 * import keeps the ids that marks and tastings refer to. Rows are numbered from 1.
 */
export function loadRegisterCigars(
  filePath = 'data/register-cigars.json',
): RegisterCigar[] {
  const rowNumbersById = new Map<string, number>();
  return readRows(filePath).map((row, index) => {
    const rowLocation = `${filePath}, row ${index + 1}`;
    const cigar = parseRow(row, rowLocation);
    if (rowNumbersById.has(cigar.id)) {
      throw new Error(
        `${rowLocation}: id "${cigar.id}" duplicates row ${rowNumbersById.get(cigar.id)}`,
      );
    }
    rowNumbersById.set(cigar.id, index + 1);
    return cigar;
  });
}
