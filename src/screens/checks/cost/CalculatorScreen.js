import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import CostPane from './CostPane';

const CalculatorScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.panes.cost')}>
      <CostPane key={JSON.stringify(params)} home={params} />
    </Screen>
  );
};

export default CalculatorScreen;
