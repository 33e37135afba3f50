import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { officeApplicationForm } from '../../../domain/office';
import {
  Body,
  Form,
  Note,
  NumberField,
  SubmitButton,
  TextField,
} from '../../components';
import { useDiscardGuard, useForm } from '../../hooks';
import { notify } from '../../stores/overlays';
import { formValues } from '../formValues';
import { applyForOffice } from '../services/office';
import OfficeCard from './OfficeCard';
import OfficeContactFields from './OfficeContactFields';

// `earlier` is a rejected or withdrawn application, to start from.
const ApplicationForm = ({ earlier }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    schema: officeApplicationForm,
    initialValues: formValues(
      officeApplicationForm,
      earlier ?? { dongCodes: [] },
    ),
    saves: true,
    onSubmit: async values => {
      await applyForOffice(values);
      notify(t('agent.office.applied'));
      navigation.popTo('Tabs', {
        screen: 'Agents',
        params: { pane: 'office' },
      });
    },
  });
  useDiscardGuard(form);

  return (
    <Form form={form}>
      <Body footer={<SubmitButton title={t('agent.office.apply')} />}>
        {earlier?.state === 'rejected' ? (
          <OfficeCard office={earlier} />
        ) : (
          <Note>{t('agent.office.intro')}</Note>
        )}
        <TextField name="name" label={t('agent.office.name')} />
        <TextField
          name="registrationNo"
          label={t('agent.office.registrationNo')}
          hint={t('agent.office.registrationHint')}
          autoCorrect={false}
        />
        <OfficeContactFields />
        <NumberField name="staffCount" label={t('agent.office.staffCount')} />
        <NumberField name="foundedYear" label={t('agent.office.foundedYear')} />
      </Body>
    </Form>
  );
};

export default ApplicationForm;
