import {LOOPBACK_HOST} from '../backend/emulatorSettings';

export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 3000);
export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PREVIEW_PORT}`;
