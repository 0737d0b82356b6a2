import {loadRegisterCigars} from '../../scripts/registerData';
import {writeServerDocuments, writeServerRecords} from '../backend/serverData';
import {SEED_LOGINS} from './logins';

const FAVOURITE_IDS = [
  'bolivar-belicosos-finos',
  'cohiba-siglo-vi',
  'partagas-lusitanias',
];
const TRIED_IDS = [
  ...FAVOURITE_IDS,
  'h-upmann-magnum-46',
  'hoyo-de-monterrey-epicure-no-2',
  'montecristo-no-2',
  'partagas-serie-d-no-4',
  'por-larranaga-petit-coronas',
  'ramon-allones-specially-selected',
  'trinidad-reyes',
];
const WANT_TO_TRY_IDS = [
  'bolivar-coronas-gigantes',
  'cohiba-behike-bhk-52',
  'cuaba-salomon',
  'h-upmann-sir-winston',
  'partagas-serie-e-no-2',
];

export async function seedRegister(now: Date): Promise<void> {
  const {memberId} = SEED_LOGINS.collector;
  const marks = [...TRIED_IDS, ...WANT_TO_TRY_IDS].map(registerCigarId => ({
    id: `${memberId}_${registerCigarId}`,
    updatedAt: now.getTime(),
    registerCigarId,
    wantToTry: WANT_TO_TRY_IDS.includes(registerCigarId),
    tried: TRIED_IDS.includes(registerCigarId),
    favourite: FAVOURITE_IDS.includes(registerCigarId),
  }));
  await writeServerDocuments('registerCigars', loadRegisterCigars());
  await writeServerRecords(memberId, 'marks', marks);
}
