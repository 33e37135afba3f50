import { useTranslation } from 'react-i18next';
import {
  officeCorrectionForm,
  rejectionForm,
  revocationForm,
} from '../../../domain/office';
import DialogButton from '../../components/DialogButton';
import Field from '../../components/Field';
import { correctOffice, decideOffice } from '../../services/market';

const CORRECTABLE = Object.keys(officeCorrectionForm.fields);
const REFUSALS = {
  pending: ['reject', rejectionForm],
  verified: ['revoke', revocationForm],
};

const OfficeActions = ({ office }) => {
  const { t } = useTranslation();
  const { id, name, state, registrationNo } = office;
  const [refusal, refusalForm] = REFUSALS[state] ?? [];
  return (
    <div className="actions">
      {state !== 'verified' && (
        <DialogButton
          label={t('offices.verify')}
          about={name}
          done={t('log.actions.verifyOffice')}
          buttonTone="main"
          send={form => decideOffice(id, 'verify', form)}
        >
          <p>{t('offices.effects.verify', { registrationNo })}</p>
          <p className="soft">
            {office.dongs.map(({ fullName }) => fullName).join(', ')}
          </p>
        </DialogButton>
      )}
      {refusal && (
        <DialogButton
          label={t(`offices.${refusal}`)}
          about={name}
          done={t(`log.actions.${refusal}Office`)}
          tone="delete"
          schema={refusalForm}
          initial={{ reason: '' }}
          send={form => decideOffice(id, refusal, form)}
        >
          <p>{t(`offices.effects.${refusal}`)}</p>
          <Field
            name="reason"
            as="textarea"
            rows={3}
            label={t('columns.reason')}
            hint={t('offices.reasonHint')}
          />
        </DialogButton>
      )}
      <DialogButton
        label={t('offices.correct')}
        about={name}
        done={t('log.actions.correctOffice')}
        submitLabel={t('save')}
        schema={officeCorrectionForm}
        initial={Object.fromEntries(
          CORRECTABLE.map(key => [key, office[key] ?? '']),
        )}
        send={form => correctOffice(id, form)}
      >
        {CORRECTABLE.map(key => (
          <Field key={key} name={key} label={t(`columns.${key}`)} />
        ))}
      </DialogButton>
    </div>
  );
};

export default OfficeActions;
