import { useTranslation } from 'react-i18next';
import { DEAL_TYPES } from '../../../domain/fields';
import { ChoiceField } from '../../components';

// The keys of a money field that holds a month's rent.
export const RENT_STEPS_KRW = [1_000_000, 100_000, 10_000];

const DealTypeField = props => {
  const { t } = useTranslation();
  return (
    <ChoiceField
      name="dealType"
      label={t('requests.form.dealType')}
      options={DEAL_TYPES.map(value => ({
        value,
        label: t(`common.dealType.${value}`),
      }))}
      {...props}
    />
  );
};

export default DealTypeField;
