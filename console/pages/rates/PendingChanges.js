import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import LeaveGuard from '../../components/LeaveGuard';
import Notice from '../../components/Notice';
import Changes from './Changes';

const PendingChanges = ({ shape }) => {
  const { t } = useTranslation();
  const { dirty, initialValues, values } = useFormikContext();
  return (
    dirty && (
      <Notice>
        <strong>{t('rates.pending')}</strong>
        <Changes
          shape={shape}
          before={initialValues.values}
          after={values.values}
        />
        <LeaveGuard loss={t('rates.loss')} />
      </Notice>
    )
  );
};

export default PendingChanges;
