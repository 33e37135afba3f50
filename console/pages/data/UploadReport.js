import { useTranslation } from 'react-i18next';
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
      {load.rejections.map(rejection => (
        <div key={rejection.line}>
          <small>{t('upload.rejection', rejection)}</small>
        </div>
      ))}
    </>
  ),
  actions: load => load.rejected > 0 && <RejectedRowsButton {...load} />,
});

const UploadReport = ({ job, children }) => {
  const { t } = useTranslation();
  const title = t('upload.report', {
    id: job.id,
    time: timeText(job.startedAt),
  });
  return (
    <Panel title={title}>
      <JobStatus job={job} />
      {children}
      {job.report && (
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
