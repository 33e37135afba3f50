import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { koreanDate } from '../../../../domain/dates';
import { ratesOn } from '../../../../domain/rates/rateTables';
import { ErrorState, LoadingState, Note } from '../../../components';
import { useApiQuery } from '../../../hooks';
import { fetchRates } from '../../../services/rates';
import Calculator from './Calculator';

// `home` fills the form: { priceKrw, areaM2, type, dongCode }.
const CostPane = ({ home = {} }) => {
  const { t } = useTranslation();
  const { data, error, isFetched, refetch } = useApiQuery(
    ['rates'],
    fetchRates,
    { meta: { impersonal: true } },
  );
  const shipped = useMemo(() => ratesOn(koreanDate(Date.now())), []);
  if (!data && !isFetched) {
    return <LoadingState />;
  }
  return (
    <Calculator home={home} rates={data ?? shipped}>
      {!data && <Note tone="caution">{t('cost.shippedRates')}</Note>}
      {error && error.code !== 'offline' && (
        <ErrorState compact error={error} onRetry={refetch} />
      )}
    </Calculator>
  );
};

export default CostPane;
