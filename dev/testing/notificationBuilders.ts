import {millisecondsInDay} from 'date-fns/constants';
import type {NotifyPrefs} from '../../src/models/member';
import type {
  NotificationCategory,
  PushMessage,
} from '../../src/models/notification';
import {generateId} from '../../src/services/ids';
import {buildMember} from './builders';

export function buildPushMessage(
  overrides: Partial<PushMessage> = {},
): PushMessage {
  return {
    id: generateId(),
    memberId: generateId(),
    event: {type: 'letterIssued', letterId: 'winter', title: 'Winter letter'},
    expiresAt: Date.now() + millisecondsInDay,
    ...overrides,
  };
}

export function buildPrefsWithout(category: NotificationCategory): NotifyPrefs {
  return {...buildMember().notifyPrefs, [category]: false};
}
