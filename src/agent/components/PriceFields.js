import { keepPreviousData } from '@tanstack/react-query';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { SUSPICIOUS_PCT } from '../../../domain/discount';
import { listingForm } from '../../../domain/listing';
import { MoneyField, Note, QueryState } from '../../components';
import { useApiQuery, useDebounced } from '../../hooks';
import DealTypeField, {
  RENT_STEPS_KRW,
} from '../../screens/requests/DealTypeField';
import { fetchReference } from '../services/listings';
import Deviations from './Deviations';

const TypedDeviations = () => {
  const { t } = useTranslation();
  const values = useDebounced(useFormikContext().values);
  const typed = Object.fromEntries(
    ['complexId', 'areaM2', 'floor', 'priceKrw']
      .filter(name => listingForm.fields[name].isValidSync(values[name]))
      .map(name => [name, values[name]]),
  );
  const enabled = Boolean(typed.complexId && typed.areaM2 && typed.priceKrw);
  const query = useApiQuery(
    ['listingReference', typed],
    call => fetchReference(typed, call),
    {
      enabled,
      placeholderData: keepPreviousData,
      meta: { persist: false },
    },
  );

  return (
    enabled && (
      <QueryState compact query={query}>
        {figures => (
          <>
            <Deviations figures={figures} />
            {figures.checkPrice && (
              <Note tone="caution">
                {t('agent.form.unitSlip', { pct: SUSPICIOUS_PCT })}
              </Note>
            )}
          </>
        )}
      </QueryState>
    )
  );
};

const PriceFields = () => {
  const { t } = useTranslation();
  const { dealType } = useFormikContext().values;
  const monthly = dealType === 'monthly';

  return (
    <>
      <DealTypeField amounts={['priceKrw', 'depositKrw']} />
      {monthly && (
        <MoneyField name="depositKrw" label={t('agent.form.deposit')} />
      )}
      <MoneyField
        name="priceKrw"
        label={t(`agent.form.price.${dealType}`)}
        steps={monthly ? RENT_STEPS_KRW : undefined}
      />
      {dealType === 'sale' && <TypedDeviations />}
    </>
  );
};

export default PriceFields;
