import { useTranslation } from 'react-i18next';
import MyOfficePane from '../agent/screens/MyOfficePane';
import { PaneTabs } from '../components';
import { useFreshUser } from '../hooks/useFreshUser';
import OfficeRankingPane from './offices/OfficeRankingPane';
import MyRequestsPane from './requests/MyRequestsPane';

const AgentsScreen = () => {
  const { t } = useTranslation();
  const user = useFreshUser();
  const panes = [
    {
      value: 'ranking',
      label: t('common.panes.ranking'),
      content: <OfficeRankingPane />,
    },
    {
      value: 'requests',
      label: t('common.panes.requests'),
      content: <MyRequestsPane />,
    },
    user?.role === 'agent' && {
      value: 'office',
      label: t('common.panes.office'),
      content: <MyOfficePane />,
    },
  ].filter(Boolean);
  return <PaneTabs title={t('common.tabs.Agents')} panes={panes} />;
};

export default AgentsScreen;
