import { useTranslation } from 'react-i18next';
import { LISTING_LIFE_DAYS, MIN_COMPARABLES } from '../../../domain/discount';
import { Note } from '../../components';
import { useFormat } from '../../hooks';

const WarningNote = ({ warning }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, level, basis, items } = warning;
  const facts = {
    pct: warning.pct?.toFixed(1),
    basis: basis && t(`agent.check.basis.${basis}`),
    price: format.won(warning.referenceKrw),
    date: format.date(warning.lastShownOn),
    items: items?.map(name => t(`agent.adItems.${name}`)).join(', '),
    deals: warning.dealCount,
    needed: MIN_COMPARABLES,
    days: LISTING_LIFE_DAYS,
  };
  return (
    <Note tone={level} title={t(`agent.warnings.${kind}.title`, facts)}>
      {t(`agent.warnings.${kind}.advice`, facts)}
    </Note>
  );
};

export default WarningNote;
