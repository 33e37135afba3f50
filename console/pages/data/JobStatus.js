import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { countText } from '../../hooks/useWording';

// `share` is 0 to 1, or undefined where the end cannot be foreseen.
export const Progress = ({ label, share }) => (
  <label>
    {label}
    <progress value={share} />
  </label>
);

const JobStatus = ({ job: { task, state, files, progress, error } }) => {
  const { t } = useTranslation();
  if (state === 'done') {
    return null;
  }
  if (state !== 'running') {
    return (
      <Notice tone="danger">
        {t(`jobs.stopped.${task}`, { file: files[0] })} {error}
      </Notice>
    );
  }
  if (progress?.file) {
    const { bytes, bytesRead = bytes, result, rows = result.rows } = progress;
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
