import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { DIRECTIONS, LISTING_AD_ITEMS } from '../../../domain/listing';
import {
  ChoiceField,
  Fold,
  MoneyField,
  NumberField,
  TextField,
} from '../../components';

const FEE_STEPS_KRW = [100_000, 10_000];

const AdItemFields = ({ startOpen }) => {
  const { t } = useTranslation();
  const { values, errors } = useFormikContext();
  const item = name => ({ name, label: t(`agent.adItems.${name}`) });
  const date = { hint: t('agent.form.dateHint'), keyboardType: 'number-pad' };

  return (
    <Fold
      icon="document-text"
      title={t('agent.form.adItems')}
      caption={t('agent.form.adItemsGiven', {
        given: LISTING_AD_ITEMS.filter(name => values[name] !== '').length,
        all: LISTING_AD_ITEMS.length,
      })}
      startOpen={startOpen}
      forceOpen={LISTING_AD_ITEMS.some(name => errors[name])}
    >
      <NumberField {...item('totalFloors')} />
      <NumberField {...item('bathrooms')} />
      <ChoiceField
        optional
        {...item('direction')}
        options={DIRECTIONS.map(value => ({
          value,
          label: t(`agent.directions.${value}`),
        }))}
      />
      <TextField {...item('approvalDate')} {...date} />
      <TextField
        {...item('moveInDate')}
        {...date}
        hint={t('agent.form.moveInHint')}
      />
      <TextField {...item('parking')} hint={t('agent.form.parkingHint')} />
      <MoneyField {...item('maintenanceFeeKrw')} steps={FEE_STEPS_KRW} />
    </Fold>
  );
};

export default AdItemFields;
