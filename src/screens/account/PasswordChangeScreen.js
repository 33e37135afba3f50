import { useTranslation } from 'react-i18next';
import { passwordChangeForm } from '../../../domain/account';
import { Body, Form, Screen, SignInGate, SubmitButton } from '../../components';
import { useDiscardGuard, useForm } from '../../hooks';
import { changePassword } from '../../services/account';
import { notify } from '../../stores/overlays';
import PasswordField from './PasswordField';

const PasswordChangeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const form = useForm({
    schema: passwordChangeForm,
    initialValues: { currentPassword: '', password: '' },
    onSubmit: async values => {
      await changePassword(values);
      notify(t('account.passwordChanged'));
      navigation.goBack();
    },
  });
  useDiscardGuard(form);

  return (
    <Screen title={t('account.changePassword')}>
      <SignInGate>
        <Form form={form}>
          <Body>
            <PasswordField
              name="currentPassword"
              label={t('account.currentPassword')}
            />
            <PasswordField
              isNew
              name="password"
              label={t('account.newPassword')}
              onSubmitEditing={form.submitForm}
            />
            <SubmitButton title={t('common.save')} />
          </Body>
        </Form>
      </SignInGate>
    </Screen>
  );
};

export default PasswordChangeScreen;
