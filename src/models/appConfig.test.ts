import {parseAppConfig} from './appConfig';

const ENVIRONMENT = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'project',
  FIREBASE_APP_ID: 'app',
  LOGIN_EMAIL_DOMAIN: ' Members.Club.example ',
  MEMBERSHIP_APPLICATION_URL: 'https://club.example/apply',
};

describe('parseAppConfig', () => {
  it('normalizes the login domain', () => {
    expect(parseAppConfig(ENVIRONMENT).loginEmailDomain).toBe(
      'members.club.example',
    );
  });

  it('names a missing variable', () => {
    expect(() =>
      parseAppConfig({...ENVIRONMENT, FIREBASE_APP_ID: undefined}),
    ).toThrow('FIREBASE_APP_ID');
  });
});
