import { useTranslation } from 'react-i18next';
import { PROPERTY_TYPES } from '../../../domain/fields';
import { MAX_ROOMS } from '../../../domain/listing';
import {
  MAX_NOTE_LENGTH,
  REQUEST_DAYS,
  requestForm,
} from '../../../domain/request';
import {
  Body,
  ChoiceField,
  Form,
  MoneyField,
  Note,
  Screen,
  StepperField,
  SubmitButton,
  TextField,
} from '../../components';
import { DongsField } from '../../components/region';
import { useDiscardGuard, useForm } from '../../hooks';
import { createRequest } from '../../services/requests';
import { notify } from '../../stores/overlays';
import DealTypeField, { RENT_STEPS_KRW } from './DealTypeField';
import SizeFields from './SizeFields';
import { useUnitQuestion } from './useUnitQuestion';

const BLANK = {
  dongCodes: [],
  type: 'apartment',
  dealType: 'sale',
  budgetMin: '',
  budgetMax: '',
  areaMin: '',
  areaMax: '',
  rooms: '',
  memo: '',
};

const RequestFormScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const unitsAreMeant = useUnitQuestion();
  const form = useForm({
    schema: requestForm,
    initialValues: BLANK,
    saves: true,
    onSubmit: async values => {
      if (!(await unitsAreMeant(values))) {
        return;
      }
      await createRequest(values);
      notify(t('requests.form.sent'));
      navigation.popTo('Tabs', {
        screen: 'Agents',
        params: { pane: 'requests' },
      });
    },
  });
  useDiscardGuard(form);
  const { dealType, memo } = form.values;
  const budget = dealType === 'monthly' && {
    steps: RENT_STEPS_KRW,
    hint: t('requests.form.rentHint'),
  };

  return (
    <Screen title={t('requests.new')}>
      <Form form={form}>
        <Body footer={<SubmitButton title={t('requests.form.send')} />}>
          <DongsField name="dongCodes" label={t('requests.form.region')} />
          <ChoiceField
            name="type"
            label={t('requests.form.type')}
            options={PROPERTY_TYPES.map(value => ({
              value,
              label: t(`common.propertyType.${value}`),
            }))}
          />
          <DealTypeField amounts={['budgetMin', 'budgetMax']} />
          <MoneyField
            name="budgetMin"
            label={t('requests.form.budgetMin')}
            {...budget}
          />
          <MoneyField
            name="budgetMax"
            label={t('requests.form.budgetMax')}
            {...budget}
          />
          <SizeFields />
          <StepperField
            name="rooms"
            label={t('requests.form.rooms')}
            min={1}
            max={MAX_ROOMS}
            emptyLabel={t('requests.form.anyRooms')}
            describe={rooms => `${rooms}+`}
          />
          <TextField
            multiline
            name="memo"
            label={t('requests.form.memo')}
            placeholder={t('requests.form.memoExample')}
            hint={`${memo.length}/${MAX_NOTE_LENGTH}`}
          />
          <Note>{t('requests.form.privacy', { days: REQUEST_DAYS })}</Note>
        </Body>
      </Form>
    </Screen>
  );
};

export default RequestFormScreen;
