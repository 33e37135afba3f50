import { useTranslation } from 'react-i18next';
import { ValueRow } from '../../components';

// An item that the office left out keeps its row, so a seeker knows to ask.
const AdRow = ({ label, value, write = String }) => {
  const { t } = useTranslation();
  return value === null ? (
    <ValueRow label={label} value={t('listing.ad.notGiven')} color="muted" />
  ) : (
    <ValueRow label={label} value={write(value)} />
  );
};

export default AdRow;
