import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resetCodeForm } from '../../domain/account';
import Field from '../components/Field';
import Form from '../components/Form';
import Notice from '../components/Notice';
import Page from '../components/Page';
import Panel from '../components/Panel';
import { timeText } from '../hooks/useWording';
import { issueResetCode } from '../services/accounts';

const PasswordResetPage = () => {
  const { t } = useTranslation();
  const [issued, setIssued] = useState();
  const issue = form => {
    setIssued(undefined);
    return issueResetCode(form).catch(error => {
      const unknown = {
        code: 'invalid_input',
        fields: { email: t('resets.unknown') },
      };
      throw Object.assign(error, error.code === 'not_found' && unknown);
    });
  };
  return (
    <Page title={t('resets.title')} lead={t('resets.lead')}>
      <Panel>
        <Form
          schema={resetCodeForm}
          initial={{ email: '' }}
          send={issue}
          submitLabel={t('resets.issue')}
          onDone={(reset, form) => setIssued({ ...reset, ...form })}
        >
          <Field
            name="email"
            type="email"
            autoComplete="off"
            label={t('resets.email')}
          />
        </Form>
        {issued && (
          <Notice tone="safe">
            <output className="figure" aria-label={t('resets.code')}>
              {issued.code}
            </output>
            <p>
              {t('resets.handOver', {
                email: issued.email,
                until: timeText(issued.expiresAt),
              })}
            </p>
          </Notice>
        )}
      </Panel>
    </Page>
  );
};

export default PasswordResetPage;
