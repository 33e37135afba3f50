import 'pretendard/dist/web/variable/pretendardvariable-dynamic-subset.css';
import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import '../index';
import i18n from '../src/i18n';
import './page.css';

const declareLanguage = () => {
  document.documentElement.lang = i18n.language;
  document.title = i18n.t('common.appName');
};
declareLanguage();
i18n.on('languageChanged', declareLanguage);

AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
