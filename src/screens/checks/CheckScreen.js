import { useTranslation } from 'react-i18next';
import { PaneTabs } from '../../components';
import CostPane from './cost/CostPane';
import JeonsePane from './jeonse/JeonsePane';

const CheckScreen = () => {
  const { t } = useTranslation();
  const panes = [
    {
      value: 'jeonse',
      label: t('common.panes.jeonse'),
      content: <JeonsePane />,
    },
    {
      value: 'cost',
      label: t('common.panes.cost'),
      content: <CostPane />,
    },
  ];
  return <PaneTabs title={t('common.tabs.Check')} panes={panes} />;
};

export default CheckScreen;
