import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../components';
import { useUser } from '../../hooks';
import ApplicationForm from '../components/ApplicationForm';
import OfficeEditor from '../components/OfficeEditor';
import { useOwnOffice } from '../hooks/useOwnOffice';
import { removeOwnOffice } from '../services/office';

// The application and, once it is made, the office's state and details.
const OfficeApplicationScreen = () => {
  const { t } = useTranslation();
  const hasOffice = Boolean(useUser()?.officeId);
  const query = useOwnOffice();
  const [removed, setRemoved] = useState(null);

  const remove = () => {
    setRemoved(query.data);
    return removeOwnOffice();
  };

  return (
    <Screen
      title={
        hasOffice ? t('agent.office.title') : t('account.officeApplication')
      }
    >
      {hasOffice ? (
        <QueryState query={query}>
          {office =>
            office.state === 'rejected' ? (
              <ApplicationForm earlier={office} />
            ) : (
              <OfficeEditor office={office} onRemove={remove} />
            )
          }
        </QueryState>
      ) : (
        <ApplicationForm earlier={removed} />
      )}
    </Screen>
  );
};

export default OfficeApplicationScreen;
