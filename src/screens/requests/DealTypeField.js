import { useFormikContext } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { DEAL_TYPES } from '../../../domain/fields';
import { ChoiceField } from '../../components';

// The keys of a money field that holds a month's rent.
export const RENT_STEPS_KRW = [1_000_000, 100_000, 10_000];

// Each deal type keeps its own values of the fields named in `amounts`: a sale
// price carried over would be sent as a month's rent.
const DealTypeField = ({ amounts }) => {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext();
  const setAside = useRef({});

  const change = dealType => {
    setAside.current[values.dealType] = values;
    const earlier = amounts.map(name => [
      name,
      setAside.current[dealType]?.[name] ?? '',
    ]);
    setValues({ ...values, ...Object.fromEntries(earlier), dealType });
  };

  return (
    <ChoiceField
      name="dealType"
      label={t('requests.form.dealType')}
      options={DEAL_TYPES.map(value => ({
        value,
        label: t(`common.dealType.${value}`),
      }))}
      onChange={change}
    />
  );
};

export default DealTypeField;
