interface FactoryTable {
  firstYear: number;
  lastYear: number;
  factoriesByCode: Record<string, string>;
}

/** From this year on, factory codes are secret and rotate. */
export const FIRST_UNDISCLOSED_YEAR = 2003;

// docs/humidor.md credits the sources of these tables.
const FACTORY_TABLES: FactoryTable[] = [
  {
    firstYear: 1985,
    lastYear: 1998,
    factoriesByCode: {
      BM: 'Romeo y Julieta',
      CB: 'El Rey del Mundo',
      CFG: 'Quintero',
      CFGS: 'Quintero',
      EL: 'El Laguito',
      FD: 'Pinar del Río',
      FL: 'Por Larrañaga',
      FPG: 'Partagás',
      FR: 'La Corona',
      HM: 'Héroes de Moncada',
      JCS: 'Por Larrañaga',
      JM: 'H. Upmann',
      PL: 'Por Larrañaga',
      PO: 'Por Larrañaga',
      PR: 'Pinar del Río',
      SS: 'Sancti Spíritus',
      TLP: 'Lázaro Peña',
      TTB: 'Granma',
      TTH: 'Holguín',
      VC: 'Villa Clara',
    },
  },
  {
    firstYear: 1998,
    lastYear: 1999,
    factoriesByCode: {
      EAT: 'Partagás',
      ECA: 'H. Upmann',
      EDC: 'Romeo y Julieta',
      EUN: 'El Laguito',
      OTC: 'Quintero',
    },
  },
  {
    firstYear: 2000,
    lastYear: 2003,
    factoriesByCode: {
      ECA: 'H. Upmann',
      LOME: 'El Laguito',
      OSU: 'Partagás',
      PEL: 'Romeo y Julieta',
    },
  },
];

export function isKnownFactoryCode(factoryCode: string): boolean {
  return FACTORY_TABLES.some(table => factoryCode in table.factoriesByCode);
}

export function findFactory(factoryCode: string, year: number): string | null {
  const table = FACTORY_TABLES.find(
    ({firstYear, lastYear, factoriesByCode}) =>
      year >= firstYear && year <= lastYear && factoryCode in factoriesByCode,
  );
  return table?.factoriesByCode[factoryCode] ?? null;
}
