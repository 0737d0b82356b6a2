export * from './account/functions';
export * from './desk/functions';
export * from './gatherings/functions';
export * from './notifications/functions';
export * from './pairings/functions';
