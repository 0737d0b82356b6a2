import * as z from 'zod';

const environmentSchema = z.object({
  FIREBASE_API_KEY: z.string().trim().min(1),
  FIREBASE_PROJECT_ID: z.string().trim().min(1),
  FIREBASE_APP_ID: z.string().trim().min(1),
  LOGIN_EMAIL_DOMAIN: z.string().trim().toLowerCase().regex(z.regexes.domain),
  MEMBERSHIP_APPLICATION_URL: z.url({protocol: /^https$/}),
});

export interface AppConfig {
  firebaseOptions: {apiKey: string; projectId: string; appId: string};
  /** Auth's REST token endpoint, and its error message for the token of a deleted user. */
  tokenEndpoint: {url: string; deletedUserError: string};
  loginEmailDomain: string;
  membershipApplicationUrl: string;
}

/** Throws an error that names each missing or invalid variable of `environment`. */
export function parseAppConfig(environment: unknown): AppConfig {
  const {data, error} = environmentSchema.safeParse(environment);
  if (error) {
    throw new Error(`Invalid .env:\n${z.prettifyError(error)}`);
  }
  return {
    firebaseOptions: {
      apiKey: data.FIREBASE_API_KEY,
      projectId: data.FIREBASE_PROJECT_ID,
      appId: data.FIREBASE_APP_ID,
    },
    tokenEndpoint: {
      url: 'https://securetoken.googleapis.com/v1/token',
      deletedUserError: 'USER_NOT_FOUND',
    },
    loginEmailDomain: data.LOGIN_EMAIL_DOMAIN,
    membershipApplicationUrl: data.MEMBERSHIP_APPLICATION_URL,
  };
}
