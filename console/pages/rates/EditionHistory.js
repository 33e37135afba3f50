import { useTranslation } from 'react-i18next';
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
  effectiveFrom: edition => (
    <strong className="whole">{edition.effectiveFrom}</strong>
  ),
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
          done={t('log.actions.withdrawRates')}
          tone="delete"
          send={() => withdrawEdition(edition)}
        >
          <p>{t('rates.withdrawEffect')}</p>
        </DialogButton>
      )}
      <DialogButton
        label={t('rates.startFrom')}
        about={edition.effectiveFrom}
        send={async () => onStartFrom(edition)}
      >
        <p>{t('rates.startFromEffect')}</p>
      </DialogButton>
    </div>
  ),
});

const EditionHistory = ({ shape, editions, onStartFrom }) => {
  const { t } = useTranslation();
  // It also covers the time before its date.
  const firstShipped = editions.findLast(({ id }) => !id);
  return (
    <Panel title={t('rates.history')}>
      <Table
        label={t('rates.history')}
        columns={columnsOf(t, shape, onStartFrom)}
        rows={editions.map((edition, index) => ({
          ...edition,
          previous: editions[index + 1] ?? (edition.id && firstShipped),
        }))}
      />
    </Panel>
  );
};

export default EditionHistory;
