import { useTranslation } from 'react-i18next';
import { MANWON, amountTypedInManwon } from '../../../domain/listing';
import { useFormat } from '../../hooks';
import { askToConfirm } from '../../stores/overlays';

// Gives a function of a listing's or request's values that says whether to send
// them, and asks first if an amount seems to be in the wrong unit.
export const useUnitQuestion = () => {
  const { t } = useTranslation();
  const format = useFormat();
  return async values => {
    const krw = amountTypedInManwon(values);
    return (
      !krw ||
      askToConfirm({
        title: t('requests.unit.question', { amount: format.exactWon(krw) }),
        message: t('requests.unit.message', {
          meant: format.exactWon(krw * MANWON),
          digits: format.count(krw * MANWON),
        }),
        confirmLabel: t('requests.unit.keep'),
        cancelLabel: t('requests.unit.change'),
        destructive: true,
      })
    );
  };
};
