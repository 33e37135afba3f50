import { useTranslation } from 'react-i18next';
import DialogButton from '../../components/DialogButton';
import PagedTable from '../../components/PagedTable';
import Panel from '../../components/Panel';
import Time from '../../components/Time';
import { useJobs } from '../../hooks/useJobs';
import { loadsQuery, removeLoad } from '../../services/data';
import JobStatus from './JobStatus';
import {
  LOAD_COUNTS,
  loadColumns,
  LoadState,
  RejectedRowsButton,
} from './loadParts';

const columnsIn = t => ({
  ...loadColumns(t),
  state: load => <LoadState {...load} />,
  time: ({ startedAt }) => <Time at={startedAt} />,
  actions: ({ id, file, state, rejected }) =>
    state !== 'removed' && (
      <div className="actions">
        {rejected > 0 && <RejectedRowsButton loadId={id} file={file} />}
        <DialogButton
          label={t('remove')}
          about={file}
          done={t('data.removalStarted')}
          tone="delete"
          send={() => removeLoad(id)}
        >
          <p>
            {state === 'failed'
              ? t('data.dismissEffect')
              : t('data.removeEffect')}
          </p>
        </DialogButton>
      </div>
    ),
});

const LoadHistory = () => {
  const { t } = useTranslation();
  // An upload that ends meanwhile changes this page too.
  useJobs('upload');
  const removal = useJobs('removeLoad').data?.items[0];
  return (
    <Panel title={t('data.history')}>
      {removal && <JobStatus job={removal} />}
      <PagedTable
        label={t('data.history')}
        query={loadsQuery}
        columns={columnsIn(t)}
        numbers={LOAD_COUNTS}
        empty={t('data.noLoads')}
      />
    </Panel>
  );
};

export default LoadHistory;
