import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Notice';
import Page from '../../components/Page';
import PagedTable from '../../components/PagedTable';
import Panel from '../../components/Panel';
import SearchBox from '../../components/SearchBox';
import Segments from '../../components/Segments';
import { twoLines } from '../../components/twoLines';
import { NONE, timeText } from '../../hooks/useWording';
import { officesQuery } from '../../services/market';
import OfficeActions from './OfficeActions';

const STATES = ['pending', 'verified', 'rejected', 'revoked'];

const columnsIn = t => ({
  officeName: office =>
    twoLines(<strong>{office.name}</strong>, office.brokerName, office.address),
  registrationNo: ({ registrationNo, numberHeldBy }) => (
    <>
      <div>{registrationNo}</div>
      {numberHeldBy && (
        <Tag tone="caution">
          {t('offices.heldBy', { name: numberHeldBy.name })}
        </Tag>
      )}
    </>
  ),
  contact: office => twoLines(office.phone, office.agentEmail),
  dongs: office => office.dongs.map(({ name }) => name).join(', '),
  staffCount: office => office.staffCount ?? NONE,
  foundedYear: office => office.foundedYear ?? NONE,
  applied: office => twoLines(timeText(office.createdAt), office.reason),
  actions: office => <OfficeActions office={office} />,
});

const OfficesPage = () => {
  const { t } = useTranslation();
  const [state, setState] = useState('pending');
  const [q, setQ] = useState();
  return (
    <Page title={t('offices.title')} lead={t('offices.lead')}>
      <Panel>
        <div className="spread">
          <Segments
            label={t('columns.state')}
            options={STATES}
            labelOf={name => t(`offices.states.${name}`)}
            value={state}
            onChange={setState}
          />
          <SearchBox label={t('offices.search')} onSearch={setQ} />
        </div>
        <PagedTable
          label={t('offices.title')}
          query={officesQuery({ state, q })}
          columns={columnsIn(t)}
          numbers={['staffCount', 'foundedYear']}
          empty={t('offices.empty')}
        />
      </Panel>
    </Page>
  );
};

export default OfficesPage;
