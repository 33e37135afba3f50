import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { monthSpans } from '../../../domain/operator';
import Loaded from '../../components/Loaded';
import Notice, { Tag } from '../../components/Notice';
import Page from '../../components/Page';
import Panel from '../../components/Panel';
import Table from '../../components/Table';
import Time from '../../components/Time';
import { twoLines } from '../../components/twoLines';
import { countText, NONE, timeText } from '../../hooks/useWording';
import { dataSetsQuery } from '../../services/data';
import LoadHistory from './LoadHistory';
import { LoadState } from './loadParts';

// Those that go stale come first.
const REFRESHED = ['sales', 'rents', 'assessedPrices'];

const refreshedFirst = sets =>
  sets.toSorted(
    (a, b) => REFRESHED.includes(b.kind) - REFRESHED.includes(a.kind),
  );

const setColumns = (t, { assessedYears }) => ({
  dataSet: ({ kind }) =>
    twoLines(
      <strong>{t(`data.kinds.${kind}`)}</strong>,
      kind === 'assessedPrices' &&
        assessedYears.length > 0 &&
        t('data.years', { years: assessedYears.join(', ') }),
      t(`data.sources.${kind}`),
    ),
  fileCount: ({ fileCount }) => countText(fileCount),
  goodRows: ({ rows }) => countText(rows),
  lastUpdatedAt: ({ lastUpdatedAt }) =>
    lastUpdatedAt ? (
      <Time at={lastUpdatedAt} />
    ) : (
      <span className="soft">{t('data.notLoaded')}</span>
    ),
  lastFailure: ({ lastFailure: load, lastUpdatedAt }) =>
    load &&
    twoLines(
      lastUpdatedAt > load.finishedAt ? (
        t('data.madeGood')
      ) : (
        <LoadState {...load} />
      ),
      timeText(load.finishedAt),
      load.file,
    ),
});

const coverageColumns = t => ({
  province: ({ province }) => <strong>{province}</strong>,
  dataSet: ({ kind, type }) =>
    `${t(`types.${type}`)} · ${t(`data.kinds.${kind}`)}`,
  firstDate: ({ firstDate }) => firstDate,
  latestDealDate: ({ lastDate }) => lastDate,
  missingMonths: ({ missingMonths }) =>
    missingMonths.length > 0 && (
      <div className="row">
        {monthSpans(missingMonths).map(span => (
          <Tag key={span[0]} tone="caution">
            {span.join(' ~ ')}
          </Tag>
        ))}
      </div>
    ),
});

const Overview = ({ data }) => {
  const { t } = useTranslation();
  const figures = {
    latestDealDate: data.latestDealDate ?? NONE,
    lastUpdatedAt: <Time at={data.lastUpdatedAt} />,
    complexes: countText(data.complexes),
    unplacedComplexes: (
      <Link to="/positions">{countText(data.unplacedComplexes)}</Link>
    ),
  };
  return (
    <>
      {!data.lastUpdatedAt && <Notice>{t('data.start')}</Notice>}
      {data.refreshFailed && (
        <Notice tone="caution">{t('data.refreshFailed')}</Notice>
      )}
      {data.uncodedComplexes > 0 && (
        <Notice tone="caution">
          {t('data.uncoded', { number: countText(data.uncodedComplexes) })}
        </Notice>
      )}
      <div className="tiles">
        {Object.entries(figures).map(([name, figure]) => (
          <div key={name} className="panel">
            <small>{t(`columns.${name}`)}</small>
            <div className="figure">{figure}</div>
          </div>
        ))}
      </div>
      <Panel>
        <Table
          label={t('data.title')}
          columns={setColumns(t, data)}
          numbers={['fileCount', 'goodRows']}
          rows={refreshedFirst(data.sets)}
        />
      </Panel>
      <Panel title={t('data.coverage')}>
        <Table
          label={t('data.coverage')}
          columns={coverageColumns(t)}
          rows={data.coverage}
          empty={t('data.noDeals')}
        />
      </Panel>
    </>
  );
};

const DataSetsPage = () => {
  const { t } = useTranslation();
  return (
    <Page
      title={t('data.title')}
      lead={t('data.lead')}
      action={
        <Link to="/upload" className="button main">
          {t('data.add')}
        </Link>
      }
    >
      <Loaded query={useQuery(dataSetsQuery)}>
        {data => <Overview data={data} />}
      </Loaded>
      <LoadHistory />
    </Page>
  );
};

export default DataSetsPage;
