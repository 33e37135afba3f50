import { useTranslation } from 'react-i18next';
import { operatorSignInForm } from '../../domain/account';
import Field from '../components/Field';
import Form from '../components/Form';
import LanguageSwitch from '../components/LanguageSwitch';
import Page from '../components/Page';
import { signIn } from '../services/accounts';

export const SignInForm = ({ onCancel }) => {
  const { t } = useTranslation();
  return (
    <Form
      schema={operatorSignInForm}
      initial={{ password: '' }}
      send={signIn}
      onCancel={onCancel}
      submitLabel={t('signIn.submit')}
    >
      <Field
        name="password"
        type="password"
        autoFocus
        autoComplete="current-password"
        label={t('signIn.password')}
        hint={t('signIn.hint')}
      />
    </Form>
  );
};

const SignInPage = () => {
  const { t } = useTranslation();
  return (
    <main className="gate">
      <div className="panel stack">
        <Page title={t('console')} lead={t('signIn.lead')}>
          <SignInForm />
        </Page>
      </div>
      <LanguageSwitch />
    </main>
  );
};

export default SignInPage;
