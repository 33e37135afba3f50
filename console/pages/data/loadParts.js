// How a load reads, in an upload's report and in the history alike.
import { useMutation } from '@tanstack/react-query';
import Button from '../../components/Button';
import Failure from '../../components/Failure';
import { Tag } from '../../components/Notice';
import { twoLines } from '../../components/twoLines';
import { countText, useWording } from '../../hooks/useWording';
import { fetchRejectedRows } from '../../services/data';

const TONES = { published: 'safe', loading: 'caution' };

export const LoadState = ({ state, errorCode, error, warning }) => {
  const { t } = useWording();
  return error && state !== 'removed'
    ? twoLines(
        <Tag tone="danger">
          {t([`data.refusals.${errorCode}`, 'data.refusals.failed'])}
        </Tag>,
        // The loader's own words for this one name a command-line option.
        errorCode === 'type_needed' ? t('upload.typeUnstated') : error,
      )
    : twoLines(
        <Tag tone={warning ? 'caution' : TONES[state]}>
          {t(`data.states.${state}`)}
        </Tag>,
        warning,
      );
};

const saveAs = (blob, download) => {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download }).click();
  URL.revokeObjectURL(href);
};

export const RejectedRowsButton = ({ loadId, file }) => {
  const { t } = useWording();
  const download = useMutation({
    mutationFn: () => fetchRejectedRows(loadId),
    onSuccess: blob => saveAs(blob, `rejected-rows-${loadId}.csv`),
  });
  return (
    <div>
      <Button about={file} onClick={() => download.mutate()}>
        {t('data.rejectedRows')}
      </Button>
      <Failure error={download.error} />
    </div>
  );
};

export const LOAD_COUNTS = ['rows', 'added', 'rejected'];

export const loadColumns = t => ({
  files: ({ file, kind, type }) =>
    twoLines(
      <strong>{file}</strong>,
      kind && t(`data.kinds.${kind}`, kind),
      type && t(`types.${type}`),
    ),
  ...Object.fromEntries(
    LOAD_COUNTS.map(name => [name, load => countText(load[name])]),
  ),
});
