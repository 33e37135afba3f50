import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Notice';
import Page from '../../components/Page';
import PagedTable from '../../components/PagedTable';
import Panel from '../../components/Panel';
import SearchBox from '../../components/SearchBox';
import Segments from '../../components/Segments';
import Time from '../../components/Time';
import { twoLines } from '../../components/twoLines';
import { NONE } from '../../hooks/useWording';
import { officesQuery } from '../../services/market';
import OfficeActions from './OfficeActions';

const TONES = {
  pending: 'caution',
  verified: 'safe',
  rejected: 'danger',
  revoked: 'danger',
};
const ALL = 'all';

const columnsIn = t => ({
  officeName: office =>
    twoLines(<strong>{office.name}</strong>, office.brokerName, office.address),
  registrationNo: ({ registrationNo, numberHeldBy }) => (
    <>
      <div className="whole">{registrationNo}</div>
      {numberHeldBy && (
        <Tag tone="caution">
          {t('offices.heldBy', { name: numberHeldBy.name })}
        </Tag>
      )}
    </>
  ),
  contact: office =>
    twoLines(<span className="whole">{office.phone}</span>, office.agentEmail),
  dongs: office => office.dongs.map(({ name }) => name).join(', '),
  staffCount: office => office.staffCount ?? NONE,
  foundedYear: office => office.foundedYear ?? NONE,
  applied: ({ state, createdAt, reason }) => (
    <>
      <Tag tone={TONES[state]}>{t(`offices.states.${state}`)}</Tag>
      {twoLines(<Time at={createdAt} />, reason)}
    </>
  ),
  actions: office => <OfficeActions office={office} />,
});

const OfficesPage = () => {
  const { t } = useTranslation();
  const [state, setState] = useState('pending');
  const [q, setQ] = useState();
  // Whoever looks for an office by name seldom knows its state.
  const search = words => {
    setQ(words);
    setState(words ? ALL : state);
  };
  return (
    <Page title={t('offices.title')} lead={t('offices.lead')}>
      <Panel>
        <div className="spread">
          <Segments
            label={t('columns.state')}
            options={[...Object.keys(TONES), ALL]}
            labelOf={name =>
              name === ALL ? t('all') : t(`offices.states.${name}`)
            }
            value={state}
            onChange={setState}
          />
          <SearchBox label={t('offices.search')} onSearch={search} />
        </div>
        <PagedTable
          label={t('offices.title')}
          query={officesQuery({ q, ...(state !== ALL && { state }) })}
          columns={columnsIn(t)}
          numbers={['staffCount', 'foundedYear']}
          empty={
            state === 'pending' && !q
              ? t('offices.noneWaiting')
              : t('offices.empty')
          }
        />
      </Panel>
    </Page>
  );
};

export default OfficesPage;
