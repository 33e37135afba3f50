import { useTranslation } from 'react-i18next';
import Failure from './Failure';

// Draws `children(data)` once a query has data.
const Loaded = ({ query, children }) => {
  const { t } = useTranslation();
  return (
    <>
      <Failure error={query.error} onRetry={query.refetch} />
      {query.isPending && <progress aria-label={t('loading')} />}
      {query.data && children(query.data)}
    </>
  );
};

export default Loaded;
