import {adminFirestore} from '../../dev/backend/emulatorAdmin';

/** Other tests notify every member, so each query also names a field of its own event. */
function buildEventQuery(memberId: string, eventFields: object) {
  return Object.entries(eventFields).reduce(
    (query, [field, value]) => query.where(`event.${field}`, '==', value),
    adminFirestore
      .collection('notifications')
      .where('memberId', '==', memberId),
  );
}

export async function readNotifications(memberId: string, eventFields: object) {
  const {docs} = await buildEventQuery(memberId, eventFields).get();
  return docs.map(document => document.data());
}

export function waitForEvent(memberId: string, eventFields: object) {
  return new Promise((resolve, reject) => {
    const unsubscribe = buildEventQuery(memberId, eventFields).onSnapshot(
      ({docs: [document]}) => {
        if (document) {
          unsubscribe();
          resolve(document.get('event'));
        }
      },
      reject,
    );
  });
}
