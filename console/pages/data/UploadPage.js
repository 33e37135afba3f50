import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { messageIn } from '../../../domain/fieldMessages';
import { UPLOAD_LIMIT } from '../../../domain/operator';
import Button from '../../components/Button';
import Failure from '../../components/Failure';
import Icon from '../../components/Icon';
import LeaveGuard from '../../components/LeaveGuard';
import Loaded from '../../components/Loaded';
import Page from '../../components/Page';
import Panel from '../../components/Panel';
import { useJobs } from '../../hooks/useJobs';
import { useWording } from '../../hooks/useWording';
import { uploadFiles } from '../../services/data';
import { Progress } from './JobStatus';
import TypeQuestion, { needsType } from './TypeQuestion';
import UploadReport from './UploadReport';

const EARLIER_REPORTS = 3;

const UploadPage = () => {
  const { t, language } = useWording();
  const jobs = useJobs('upload');
  const [share, setShare] = useState(0);
  // The server keeps no file, so one that needs its type is sent again from here.
  const [sent, setSent] = useState([]);
  const upload = useMutation({
    mutationFn: ({ files, type, stopper }) => {
      setShare(0);
      return uploadFiles({
        files,
        type,
        signal: stopper.signal,
        onUploadProgress: ({ progress }) => setShare(progress),
      });
    },
    onSuccess: (job, { files }) =>
      setSent(earlier => [
        ...earlier.filter(({ file }) => !files.includes(file)),
        ...files.map(file => ({ file, jobId: job.id })),
      ]),
  });
  const send = (files, type) =>
    files.length > 0 &&
    upload.mutate({ files, type, stopper: new AbortController() });
  const choose = ({ target }) => {
    send([...target.files]);
    target.value = '';
  };
  const cancel = () => {
    upload.variables.stopper.abort();
    upload.reset();
  };
  const isShown = ({ id, state }, index) =>
    index < EARLIER_REPORTS ||
    state === 'running' ||
    sent.some(({ jobId }) => jobId === id);

  return (
    <Page title={t('upload.title')} lead={t('upload.lead')}>
      {upload.isPending ? (
        <Panel
          title={t('upload.sending')}
          action={<Button onClick={cancel}>{t('cancel')}</Button>}
        >
          <Progress label={`${Math.floor(share * 100)}%`} share={share} />
          <LeaveGuard loss={t('upload.loss')} onLeave={cancel} />
        </Panel>
      ) : (
        <label className="dropzone">
          <Icon name="cloud-upload-outline" />
          <strong>{t('upload.choose')}</strong>
          <small>
            CSV, TXT, XLSX, ZIP, GeoJSON · {messageIn(language, UPLOAD_LIMIT)}
          </small>
          <input type="file" multiple onChange={choose} />
        </label>
      )}
      <Failure error={upload.error} />
      <Loaded query={jobs}>
        {({ items }) =>
          items.filter(isShown).map(job => (
            <UploadReport key={job.id} job={job}>
              {sent
                .filter(
                  ({ file, jobId }) => jobId === job.id && needsType(file, job),
                )
                .map(({ file }, index) => (
                  <TypeQuestion
                    key={index}
                    name={file.name}
                    disabled={upload.isPending}
                    onAnswer={type => send([file], type)}
                  />
                ))}
            </UploadReport>
          ))
        }
      </Loaded>
    </Page>
  );
};

export default UploadPage;
