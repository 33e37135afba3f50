import { useTranslation } from 'react-i18next';
import { purchaseCost } from '../../../../domain/cost/purchaseCost';
import { Note } from '../../../components';
import { useFormat } from '../../../hooks';

// The switch starts off, which is the cheaper answer. This says what is at
// stake while no region backs it.
const IfRegulated = ({ purchase, cost, rates }) => {
  const { t } = useTranslation();
  const { exactWon, won } = useFormat();
  const regulated = purchaseCost({ ...purchase, regulated: true }, rates);
  const changes = [
    regulated.total > cost.total &&
      t('cost.ifRegulated.tax', {
        amount: exactWon(regulated.total - cost.total),
      }),
    regulated.loanShortfall > cost.loanShortfall &&
      t('cost.ifRegulated.loan', { amount: won(regulated.maxLoan) }),
  ].filter(Boolean);
  return (
    changes.length > 0 && (
      <Note tone="caution" title={t('cost.ifRegulated.title')}>
        {changes.join(' ')}
      </Note>
    )
  );
};

export default IfRegulated;
