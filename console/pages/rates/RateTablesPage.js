import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';
import { RATE_TABLES } from '../../../domain/rates/rateTables';
import Loaded from '../../components/Loaded';
import Page from '../../components/Page';
import Panel from '../../components/Panel';
import Table from '../../components/Table';
import { useWording } from '../../hooks/useWording';
import { ratesQuery } from '../../services/rates';

const columnsIn = language => ({
  table: ([name]) => (
    <Link to={`/rates/${name}`}>{RATE_TABLES[name].title[language]}</Link>
  ),
  effectiveFrom: ([, date]) => date,
});

const RateTablesPage = () => {
  const { t, language } = useWording();
  const rates = useQuery(ratesQuery);
  return (
    <Page title={t('rates.title')} lead={t('rates.lead')}>
      <Panel>
        <Loaded query={rates}>
          {({ dates }) => (
            <Table
              label={t('rates.title')}
              columns={columnsIn(language)}
              rows={Object.entries(dates)}
            />
          )}
        </Loaded>
      </Panel>
    </Page>
  );
};

export default RateTablesPage;
