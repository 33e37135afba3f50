import { RATE_TABLES } from '../../domain/rates/rateTables';
import Page from '../components/Page';
import PagedTable from '../components/PagedTable';
import Panel from '../components/Panel';
import Time from '../components/Time';
import { NONE, useWording } from '../hooks/useWording';
import { actionLogQuery } from '../services/accounts';

const columnsIn = ({ t, language }) => {
  const detailText = ([name, value]) => {
    const shown =
      name === 'table'
        ? RATE_TABLES[value].title[language]
        : [value ?? NONE].flat().join(', ');
    return `${t(`columns.${name}`, name)}: ${shown}`;
  };
  return {
    action: ({ action }) => (
      <strong>{t(`log.actions.${action}`, action)}</strong>
    ),
    time: ({ createdAt }) => <Time at={createdAt} />,
    details: ({ details }) =>
      Object.entries(details).map(detailText).join(' · '),
  };
};

const ActionLogPage = () => {
  const wording = useWording();
  const { t } = wording;
  return (
    <Page title={t('log.title')} lead={t('log.lead')}>
      <Panel>
        <PagedTable
          label={t('log.title')}
          query={actionLogQuery}
          columns={columnsIn(wording)}
          empty={t('log.empty')}
        />
      </Panel>
    </Page>
  );
};

export default ActionLogPage;
