import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {ADMIN_ENVIRONMENT} from './adminEnvironment';
import {PROJECT_ID} from './emulatorSettings';

Object.assign(process.env, ADMIN_ENVIRONMENT);

const app = initializeApp({projectId: PROJECT_ID}, 'emulatorAdmin');

export const adminAuth = getAuth(app);
export const adminFirestore = getFirestore(app);
