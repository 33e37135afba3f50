import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { signOut } from '../services/accounts';
import { waitingOfficeQuery } from '../services/market';
import Icon from './Icon';
import LanguageSwitch from './LanguageSwitch';

// On a narrow screen it is a bar, whose button opens the menu.
const Sidebar = ({ pages }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const leave = useMutation({ mutationFn: signOut });
  const officesWait = useQuery(waitingOfficeQuery).data?.items.length > 0;
  return (
    <nav className="sidebar" aria-label={t('console')}>
      <div className="spread">
        <strong>{t('console')}</strong>
        <button
          type="button"
          className="entry"
          aria-expanded={open}
          onClick={() => setOpen(!open)}
        >
          <Icon name={open ? 'close' : 'menu'} />
          {t('menu')}
        </button>
      </div>
      <div className="menu">
        {pages.map(({ path, icon }) => (
          <NavLink
            key={path}
            to={`/${path}`}
            className="entry"
            title={
              path === 'offices' && officesWait
                ? t('offices.waiting')
                : undefined
            }
            onClick={() => setOpen(false)}
          >
            <Icon name={icon} />
            {t(`${path}.title`)}
          </NavLink>
        ))}
        <LanguageSwitch />
        <button type="button" className="entry" onClick={() => leave.mutate()}>
          <Icon name="log-out-outline" />
          {t('signOut')}
        </button>
      </div>
    </nav>
  );
};

export default Sidebar;
