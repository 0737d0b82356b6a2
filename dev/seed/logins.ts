export const TEST_PASSWORD = 'anilla-dev';

export const SEED_LOGINS = {
  collector: {
    memberId: 'elenaMarsh',
    username: 'elena.marsh',
    description: 'member with a year of records',
  },
  newMember: {
    memberId: 'tomOkafor',
    username: 'tom.okafor',
    description: 'new member with no records or seat',
  },
  staff: {
    memberId: 'inesDuarte',
    username: 'ines.duarte',
    description: 'staff',
  },
  suspended: {
    memberId: 'victorHale',
    username: 'victor.hale',
    description: 'suspended member',
  },
};
