import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en.json';
import ko from './ko.json';

const STORAGE_KEY = 'consoleLanguage';

export const LANGUAGES = { ko: '한국어', en: 'English' };

i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ko: { translation: ko } },
  lng:
    localStorage.getItem(STORAGE_KEY) ??
    (/^ko\b/.test(navigator.language) ? 'ko' : 'en'),
  initAsync: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});

export const chooseLanguage = language => {
  localStorage.setItem(STORAGE_KEY, language);
  i18n.changeLanguage(language);
};
