import { useWording } from '../hooks/useWording';
import { chooseLanguage, LANGUAGES } from '../i18n';
import Segments from './Segments';

const LanguageSwitch = () => {
  const { t, language } = useWording();
  return (
    <Segments
      label={t('language')}
      options={Object.keys(LANGUAGES)}
      labelOf={code => LANGUAGES[code]}
      value={language}
      onChange={chooseLanguage}
    />
  );
};

export default LanguageSwitch;
