import { RATE_TABLES } from '../../domain/rates/rateTables';
import Page from '../components/Page';
import PagedTable from '../components/PagedTable';
import Panel from '../components/Panel';
import { NONE, timeText, useWording } from '../hooks/useWording';
import { actionLogQuery } from '../services/accounts';

const ActionLogPage = () => {
  const { t, language } = useWording();
  const detailText = ([name, value]) => {
    const shown =
      name === 'table'
        ? RATE_TABLES[value].title[language]
        : [value ?? NONE].flat().join(', ');
    return `${t(`columns.${name}`, name)}: ${shown}`;
  };
  const columns = {
    time: ({ createdAt }) => timeText(createdAt),
    action: ({ action }) => t(`log.actions.${action}`, action),
    details: ({ details }) =>
      Object.entries(details).map(detailText).join(' · '),
  };
  return (
    <Page title={t('log.title')} lead={t('log.lead')}>
      <Panel>
        <PagedTable
          label={t('log.title')}
          query={actionLogQuery}
          columns={columns}
          empty={t('log.empty')}
        />
      </Panel>
    </Page>
  );
};

export default ActionLogPage;
