import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DEFECTS } from '../../../../../domain/jeonse';
import {
  jeonseCheckForm,
  REGISTER_QUESTIONS,
} from '../../../../../domain/jeonseForm';
import {
  AppText,
  Body,
  Chip,
  ChipRow,
  ChoiceField,
  Form,
  MoneyField,
  Sheet,
  SubmitButton,
} from '../../../../components';
import { askToDiscard, useForm } from '../../../../hooks';

const answersIn = (source, blank) =>
  Object.fromEntries(
    REGISTER_QUESTIONS.map(name => [name, source[name] ?? blank]),
  );

const RegisterSheet = ({ result, onApply, onClose }) => {
  const { t } = useTranslation();
  const form = useForm({
    schema: jeonseCheckForm.pick(REGISTER_QUESTIONS),
    initialValues: answersIn(result, ''),
    onSubmit: answers => onApply(answersIn(answers, null)),
  });
  const noClaims = form.values.seniorClaimsKrw === 0;
  const options = [
    { value: false, label: t('jeonse.register.no') },
    { value: true, label: t('jeonse.register.yes') },
    { value: '', label: t('jeonse.register.unsure') },
  ];

  const close = async () => {
    if (!form.dirty || (await askToDiscard())) {
      onClose();
    }
  };

  return (
    <Sheet visible title={t('jeonse.register.title')} onClose={close}>
      <Form form={form}>
        <Body footer={<SubmitButton title={t('jeonse.register.apply')} />}>
          <AppText color="soft">{t('jeonse.register.lead')}</AppText>
          <View>
            <MoneyField
              name="seniorClaimsKrw"
              label={t('jeonse.register.claims')}
              hint={t('jeonse.register.claimsHint')}
            />
            <ChipRow>
              <Chip
                icon="checkmark"
                title={t('jeonse.register.noClaims')}
                selected={noClaims}
                onPress={() =>
                  form.setFieldValue('seniorClaimsKrw', noClaims ? '' : 0)
                }
              />
            </ChipRow>
          </View>
          {DEFECTS.map(name => (
            <ChoiceField
              key={name}
              name={name}
              label={t(`jeonse.register.question.${name}`)}
              hint={t(`jeonse.register.where.${name}`)}
              options={options}
            />
          ))}
        </Body>
      </Form>
    </Sheet>
  );
};

export default RegisterSheet;
