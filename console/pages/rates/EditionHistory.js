import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DialogButton from '../../components/DialogButton';
import { Tag } from '../../components/Notice';
import Panel from '../../components/Panel';
import Table from '../../components/Table';
import { twoLines } from '../../components/twoLines';
import { NONE, timeText } from '../../hooks/useWording';
import { withdrawEdition } from '../../services/rates';
import Changes from './Changes';

const TONES = { current: 'safe', scheduled: 'caution', past: 'info' };

const columnsOf = (t, shape, onStartFrom) => ({
  effectiveFrom: edition => edition.effectiveFrom,
  state: ({ status }) => (
    <Tag tone={TONES[status]}>{t(`rates.states.${status}`)}</Tag>
  ),
  changes: ({ previous, values }) =>
    previous ? (
      <Changes shape={shape} before={previous.values} after={values} />
    ) : (
      NONE
    ),
  saved: ({ id, savedAt, note }) =>
    id ? twoLines(timeText(savedAt), note) : t('rates.shipped'),
  actions: edition => (
    <div className="actions">
      {edition.id && edition.status === 'scheduled' && (
        <DialogButton
          label={t('rates.withdraw')}
          about={edition.effectiveFrom}
          tone="delete"
          send={() => withdrawEdition(edition)}
        >
          <p>{t('rates.withdrawEffect')}</p>
        </DialogButton>
      )}
      <Button
        about={edition.effectiveFrom}
        onClick={() => onStartFrom(edition)}
      >
        {t('rates.startFrom')}
      </Button>
    </div>
  ),
});

const EditionHistory = ({ shape, editions, onStartFrom }) => {
  const { t } = useTranslation();
  return (
    <Panel title={t('rates.history')}>
      <Table
        label={t('rates.history')}
        columns={columnsOf(t, shape, onStartFrom)}
        rows={editions.map((edition, index) => ({
          ...edition,
          previous: editions[index + 1],
        }))}
      />
    </Panel>
  );
};

export default EditionHistory;
