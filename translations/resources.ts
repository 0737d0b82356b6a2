import auth from './en/auth.json';
import common from './en/common.json';
import diary from './en/diary.json';
import commonErrors from './en/errors/common.json';
import home from './en/home.json';
import navigation from './en/navigation.json';

export const englishResources = {
  auth,
  common,
  diary,
  home,
  navigation,
  errors: {...commonErrors},
};
