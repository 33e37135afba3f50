import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { officeEditForm } from '../../../domain/office';
import { Body, Button, Form, Note, SubmitButton } from '../../components';
import { useDiscardGuard, useForm, useSave } from '../../hooks';
import { notify } from '../../stores/overlays';
import { formValues } from '../formValues';
import { editOwnOffice } from '../services/office';
import OfficeCard from './OfficeCard';
import OfficeContactFields from './OfficeContactFields';

const OfficeEditor = ({ office, onRemove }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    schema: officeEditForm,
    initialValues: formValues(officeEditForm, {
      phone: office.phone,
      dongCodes: office.dongCodes,
    }),
    // The first answer may come from the device's cache.
    enableReinitialize: true,
    saves: true,
    onSubmit: async values => {
      await editOwnOffice(values);
      notify(t('agent.office.saved'));
      navigation.goBack();
    },
  });
  useDiscardGuard(form);

  const leaving = office.state === 'pending' ? 'withdraw' : 'remove';
  const removal = useSave(onRemove, {
    confirm: {
      title: t(`agent.office.${leaving}.question`),
      message: t(`agent.office.${leaving}.message`),
      confirmLabel: t(`agent.office.${leaving}.action`),
      destructive: true,
    },
  });

  return (
    <Form form={form}>
      <Body footer={<SubmitButton title={t('common.save')} />}>
        <OfficeCard office={office} />
        <OfficeContactFields office={office} />
        <Note>{t('agent.office.fixed')}</Note>
        <Button
          variant="deleteText"
          title={t(`agent.office.${leaving}.action`)}
          disabled={removal.disabled}
          onPress={removal.save}
        />
      </Body>
    </Form>
  );
};

export default OfficeEditor;
