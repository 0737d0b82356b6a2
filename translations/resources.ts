import academy from './en/academy.json';
import account from './en/account.json';
import auth from './en/auth.json';
import checkIn from './en/checkIn.json';
import common from './en/common.json';
import conditions from './en/conditions.json';
import desk from './en/desk.json';
import diary from './en/diary.json';
import gatherings from './en/gatherings.json';
import home from './en/home.json';
import humidor from './en/humidor.json';
import letters from './en/letters.json';
import lock from './en/lock.json';
import lounges from './en/lounges.json';
import navigation from './en/navigation.json';
import notifications from './en/notifications.json';
import pairings from './en/pairings.json';
import register from './en/register.json';
import accountErrors from './en/errors/account.json';
import commonErrors from './en/errors/common.json';
import deskErrors from './en/errors/desk.json';
import gatheringsErrors from './en/errors/gatherings.json';
import humidorErrors from './en/errors/humidor.json';

export const englishResources = {
  academy,
  account,
  auth,
  checkIn,
  common,
  conditions,
  desk,
  diary,
  gatherings,
  home,
  humidor,
  letters,
  lock,
  lounges,
  navigation,
  notifications,
  pairings,
  register,
  errors: {
    ...accountErrors,
    ...commonErrors,
    ...deskErrors,
    ...gatheringsErrors,
    ...humidorErrors,
  },
};
