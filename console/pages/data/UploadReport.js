import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Notice';
import Panel from '../../components/Panel';
import Table from '../../components/Table';
import { timeText } from '../../hooks/useWording';
import JobStatus from './JobStatus';
import {
  LOAD_COUNTS,
  loadColumns,
  LoadState,
  RejectedRowsButton,
} from './loadParts';

const columnsIn = t => ({
  ...loadColumns(t),
  state: load => (
    <>
      <LoadState
        {...load}
        state={load.alreadyLoaded ? 'alreadyLoaded' : 'published'}
      />
      {load.rejections.length > 0 && (
        <details>
          <summary>{t('upload.rejections')}</summary>
          {load.rejections.map(({ line, reason }) => (
            <p key={line}>{t('upload.rejection', { line, reason })}</p>
          ))}
        </details>
      )}
    </>
  ),
  actions: load => load.rejected > 0 && <RejectedRowsButton {...load} />,
});

const Outcome = ({ report }) => {
  const { t } = useTranslation();
  const refused = report.filter(({ error }) => error).length;
  const loaded = report.length - refused;
  return (
    <div className="row" role="status">
      {loaded > 0 && (
        <Tag tone="safe">{t('upload.loaded', { number: loaded })}</Tag>
      )}
      {refused > 0 && (
        <Tag tone="danger">{t('upload.refused', { number: refused })}</Tag>
      )}
    </div>
  );
};

const UploadReport = ({ job, children }) => {
  const { t } = useTranslation();
  const title = t('upload.report', {
    id: job.id,
    time: timeText(job.startedAt),
  });
  return (
    <Panel
      title={title}
      action={job.state === 'done' && <Outcome report={job.report} />}
    >
      <JobStatus job={job} />
      {children}
      {job.report.length > 0 && (
        <Table
          label={title}
          columns={columnsIn(t)}
          numbers={LOAD_COUNTS}
          rows={job.report}
        />
      )}
    </Panel>
  );
};

export default UploadReport;
