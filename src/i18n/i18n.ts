import 'intl-pluralrules';
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {englishResources} from '../../translations/resources';

i18next.use(initReactI18next).init({
  resources: {en: englishResources},
  lng: 'en-GB',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: {escapeValue: false},
});
