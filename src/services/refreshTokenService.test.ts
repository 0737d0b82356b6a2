import {parseAppConfig} from '../models/appConfig';
import {fetchTokenStatus} from './refreshTokenService';

const RELEASE_CONFIG = parseAppConfig({
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'project',
  FIREBASE_APP_ID: 'app',
  LOGIN_EMAIL_DOMAIN: 'members.club.example',
  MEMBERSHIP_APPLICATION_URL: 'https://club.example/apply',
});

function mockResponse(status, message) {
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(Response.json({error: {message}}, {status}));
}

describe('fetchTokenStatus', () => {
  it.each([
    ['USER_NOT_FOUND', 'userDeleted'],
    ['TOKEN_EXPIRED', 'revoked'],
    ['USER_DISABLED', 'revoked'],
    ['INVALID_REFRESH_TOKEN', 'revoked'],
  ])('maps %s to %s', async (message, expectedStatus) => {
    mockResponse(400, message);

    expect(await fetchTokenStatus(RELEASE_CONFIG, 'token')).toBe(
      expectedStatus,
    );
  });

  it('rejects on a server failure', async () => {
    mockResponse(503, 'UNAVAILABLE');

    await expect(
      fetchTokenStatus(RELEASE_CONFIG, 'token'),
    ).rejects.toMatchObject({code: 'connectionNeeded'});
  });
});
