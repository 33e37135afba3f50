import { useTranslation } from 'react-i18next';
import { PROPERTY_TYPES } from '../../../domain/fields';
import Button from '../../components/Button';
import Notice from '../../components/Notice';

// A zip's entries are reported under its name, and a very long name loses its start.
export const needsType = ({ name }, { report }) =>
  report?.some(
    ({ file, errorCode }) =>
      errorCode === 'type_needed' &&
      name.normalize('NFC').endsWith(file.split('/')[0]),
  );

const TypeQuestion = ({ name, disabled, onAnswer }) => {
  const { t } = useTranslation();
  return (
    <Notice tone="caution">
      <div className="row">
        <strong>{t('upload.whichType', { name })}</strong>
        {PROPERTY_TYPES.map(type => (
          <Button
            key={type}
            about={name}
            disabled={disabled}
            onClick={() => onAnswer(type)}
          >
            {t(`types.${type}`)}
          </Button>
        ))}
      </div>
    </Notice>
  );
};

export default TypeQuestion;
