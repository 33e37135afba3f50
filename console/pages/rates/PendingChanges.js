import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import LeaveGuard from '../../components/LeaveGuard';
import Notice from '../../components/Notice';
import Changes from './Changes';

// A form started from another edition differs from the one in force before
// anything is typed.
const PendingChanges = ({ shape, inForce, startedElsewhere }) => {
  const { t } = useTranslation();
  const { dirty, values } = useFormikContext();
  return (
    (dirty || startedElsewhere) && (
      <Notice>
        <strong>{t('rates.pending')}</strong>
        <Changes shape={shape} before={inForce} after={values.values} />
        {dirty && <LeaveGuard loss={t('rates.loss')} />}
      </Notice>
    )
  );
};

export default PendingChanges;
