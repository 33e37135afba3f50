import { useQuery } from '@tanstack/react-query';
import { Trans, useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration } from 'react-router';
import { useSession } from '../hooks/useSession';
import SignInPage, { SignInForm } from '../pages/SignInPage';
import { endSession } from '../services/api';
import { statusQuery } from '../services/data';
import Dialog from './Dialog';
import Notice from './Notice';
import Sidebar from './Sidebar';
import Toast from './Toast';

const Frame = ({ pages }) => {
  const { t } = useTranslation();
  const { token, expired } = useSession();
  const status = useQuery(statusQuery);
  if (!token && !expired) {
    return <SignInPage />;
  }
  return (
    <div className="frame">
      <Sidebar pages={pages} />
      <main className="stack">
        {status.data?.sample && (
          <Notice tone="caution">
            <Trans i18nKey="sampleStore" components={{ code: <code /> }} />
          </Notice>
        )}
        <Outlet />
        <Toast />
        <ScrollRestoration />
      </main>
      {expired && (
        <Dialog title={t('signIn.submit')} onClose={endSession}>
          <p>{t('signIn.expired')}</p>
          <SignInForm onCancel={endSession} />
        </Dialog>
      )}
    </div>
  );
};

export default Frame;
