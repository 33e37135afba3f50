import { useMutation, useQuery } from '@tanstack/react-query';
import { Trans, useTranslation } from 'react-i18next';
import { NavLink, Outlet } from 'react-router';
import { useSession } from '../hooks/useSession';
import SignInPage from '../pages/SignInPage';
import { signOut } from '../services/accounts';
import { statusQuery } from '../services/data';
import Icon from './Icon';
import LanguageSwitch from './LanguageSwitch';
import Notice from './Notice';

const Frame = ({ pages }) => {
  const { t } = useTranslation();
  const { token } = useSession();
  const status = useQuery(statusQuery);
  const leave = useMutation({ mutationFn: signOut });
  if (!token) {
    return <SignInPage />;
  }
  return (
    <div className="frame">
      <nav className="sidebar" aria-label={t('console')}>
        <strong>{t('console')}</strong>
        {pages.map(({ path, icon }) => (
          <NavLink key={path} to={`/${path}`} className="entry">
            <Icon name={icon} />
            {t(`${path}.title`)}
          </NavLink>
        ))}
        <LanguageSwitch />
        <button type="button" className="entry" onClick={() => leave.mutate()}>
          <Icon name="log-out-outline" />
          {t('signOut')}
        </button>
      </nav>
      <main className="stack">
        {status.data?.sample && (
          <Notice tone="caution">
            <Trans i18nKey="sampleStore" components={{ code: <code /> }} />
          </Notice>
        )}
        <Outlet />
      </main>
    </div>
  );
};

export default Frame;
