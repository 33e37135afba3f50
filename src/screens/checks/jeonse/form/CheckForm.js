import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  answersKept,
  isSameHome,
  jeonseCheckForm,
} from '../../../../../domain/jeonseForm';
import {
  AppText,
  AreaField,
  Body,
  Button,
  Form,
  MoneyField,
  SubmitButton,
} from '../../../../components';
import { useForm, useUser } from '../../../../hooks';
import { previewJeonseCheck } from '../../../../services/jeonseChecks';
import AddressField from './AddressField';
import AreaChips from './AreaChips';
import NoPriceCard from './NoPriceCard';

// On a shorter phone the introduction would push the button out of view.
const HEIGHT_FOR_INTRO = 700;

const CheckForm = ({ prefill, previous, onResult }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const user = useUser();
  const [unpriced, setUnpriced] = useState(null);
  const start = previous ?? prefill;

  const check = async inputs => {
    setUnpriced(null);
    try {
      const kept = answersKept(previous, inputs);
      onResult(await previewJeonseCheck({ ...kept, ...inputs }));
    } catch (error) {
      if (error.code !== 'no_assessed_price') {
        throw error;
      }
      setUnpriced({ ...inputs, areas: error.details.areas });
    }
  };

  const form = useForm({
    schema: jeonseCheckForm,
    initialValues: {
      addressKey: previous?.addressKey ?? '',
      areaM2: start?.areaM2 ?? '',
      depositKrw: start?.depositKrw ?? '',
    },
    onSubmit: check,
  });
  const { addressKey } = form.values;

  return (
    <Form form={form}>
      <Body>
        {height >= HEIGHT_FOR_INTRO && (
          <View>
            <AppText role="heading" aria-level={2} variant="title">
              {t('jeonse.form.heading')}
            </AppText>
            <AppText color="soft">{t('jeonse.form.lead')}</AppText>
          </View>
        )}
        <AddressField startAddress={previous} startText={prefill?.query} />
        <View>
          <AreaField name="areaM2" label={t('jeonse.form.area')} />
          {Boolean(addressKey) && <AreaChips addressKey={addressKey} />}
        </View>
        {isSameHome(form.values, unpriced) && (
          <NoPriceCard scrollIntoView otherAreas={unpriced.areas.length > 0} />
        )}
        <MoneyField name="depositKrw" label={t('jeonse.form.deposit')} />
        <SubmitButton icon="shield-checkmark" title={t('jeonse.form.submit')} />
        {user && (
          <Button
            variant="text"
            icon="time-outline"
            title={t('jeonse.history.title')}
            onPress={() => navigation.navigate('JeonseHistory')}
          />
        )}
      </Body>
    </Form>
  );
};

export default CheckForm;
