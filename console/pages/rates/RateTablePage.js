import { useQuery } from '@tanstack/react-query';
import { useReducer } from 'react';
import { Link, Navigate, useParams } from 'react-router';
import { editionForm, RATE_TABLES } from '../../../domain/rates/rateTables';
import Field from '../../components/Field';
import Form from '../../components/Form';
import Loaded from '../../components/Loaded';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Panel from '../../components/Panel';
import { useWording } from '../../hooks/useWording';
import { editionsQuery, saveEdition } from '../../services/rates';
import EditionHistory from './EditionHistory';
import PendingChanges from './PendingChanges';
import TableFields from './TableFields';

const TableEditor = ({ name, editions, today }) => {
  const { t } = useWording();
  const current = editions.find(({ status }) => status === 'current');
  // Each new `round` clears the form.
  const [base, setBase] = useReducer(
    ({ round }, edition) => ({ ...edition, round: round + 1 }),
    { ...current, round: 0 },
  );
  // The form does not go on showing an edition that was withdrawn.
  if (!editions.some(({ id }) => id === base.id)) {
    setBase(current);
  }
  const shape = RATE_TABLES[name].schema.describe();
  const scheduled = editions.findLast(({ status }) => status === 'scheduled');
  const startFrom = edition => {
    setBase(edition);
    window.scrollTo(0, 0);
  };
  return (
    <>
      <Panel title={t('rates.newEdition', { date: base.effectiveFrom })}>
        {scheduled && (
          <Notice>
            {t('rates.scheduledAhead', { date: scheduled.effectiveFrom })}
          </Notice>
        )}
        <Form
          key={base.round}
          schema={editionForm(name)}
          initial={{ values: base.values, effectiveFrom: today, note: '' }}
          send={edition => saveEdition(name, edition)}
          onDone={edition => setBase({ ...edition, justSaved: true })}
          submitLabel={t('save')}
        >
          <TableFields shape={shape} path="values" />
          <div className="fields">
            <Field
              name="effectiveFrom"
              type="date"
              label={t('columns.effectiveFrom')}
            />
            <Field name="note" label={t('rates.note')} />
          </div>
          <PendingChanges
            shape={shape}
            inForce={current.values}
            startedElsewhere={!base.justSaved && base.status !== 'current'}
          />
        </Form>
        {base.justSaved && (
          <Notice tone="safe">
            {t('rates.saved', { date: base.effectiveFrom })}
          </Notice>
        )}
      </Panel>
      <EditionHistory
        shape={shape}
        editions={editions}
        onStartFrom={startFrom}
      />
    </>
  );
};

const RateTablePage = () => {
  const { t, language } = useWording();
  const { name } = useParams();
  const known = Object.hasOwn(RATE_TABLES, name);
  const history = useQuery({
    ...editionsQuery(name),
    enabled: known,
    gcTime: 0,
  });
  if (!known) {
    return <Navigate to="/rates" replace />;
  }
  return (
    <Page
      title={RATE_TABLES[name].title[language]}
      lead={t('rates.editLead')}
      action={
        <Link to="/rates" className="button plain">
          {t('rates.all')}
        </Link>
      }
    >
      <Loaded query={history}>
        {({ items, today }) => (
          <TableEditor key={name} name={name} editions={items} today={today} />
        )}
      </Loaded>
    </Page>
  );
};

export default RateTablePage;
