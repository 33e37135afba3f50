import { messageIn } from '../../../domain/fieldMessages';
import Notice from '../../components/Notice';
import { countText, useWording } from '../../hooks/useWording';

// `share` is 0 to 1, or undefined where the end cannot be foreseen.
export const Progress = ({ label, share }) => (
  <label>
    {label}
    <progress value={share} />
  </label>
);

const JobStatus = ({
  job: { task, state, files, progress, report, error },
}) => {
  const { t, language } = useWording();
  if (state === 'done') {
    return null;
  }
  if (state !== 'running') {
    return (
      <Notice tone="danger">
        <strong>{messageIn(language, error)}</strong>
        <p>{t(`jobs.stopped.${task}`, { file: files[0] })}</p>
      </Notice>
    );
  }
  if (progress?.file) {
    const { bytes, bytesRead = bytes, rows = report.at(-1)?.rows } = progress;
    return (
      <Progress
        label={t('jobs.reading', { ...progress, rows: countText(rows) })}
        share={bytes ? bytesRead / bytes : undefined}
      />
    );
  }
  return (
    <Progress
      label={t(`jobs.phases.${progress?.phase ?? task}`, { file: files[0] })}
    />
  );
};

export default JobStatus;
