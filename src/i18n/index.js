import AsyncStorage from '@react-native-async-storage/async-storage';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import { deviceLocale } from '../utils/deviceLocale';
import * as en from './en';
import * as ko from './ko';

const STORAGE_KEY = 'language';

// Any area may word the API's error codes, under its own `errors`.
const resourcesOf = areas => ({
  translation: {
    ...areas,
    errors: Object.assign({}, ...Object.values(areas).map(area => area.errors)),
  },
});

i18n.use(initReactI18next).init({
  resources: { en: resourcesOf(en), ko: resourcesOf(ko) },
  lng: /^ko\b/.test(deviceLocale()) ? 'ko' : 'en',
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const chooseLanguage = async language => {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
};

export const restoreLanguage = async () =>
  i18n.changeLanguage(
    (await AsyncStorage.getItem(STORAGE_KEY)) ?? i18n.language,
  );

export default i18n;
