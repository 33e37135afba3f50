import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

const Page = ({ title, lead, action, children }) => {
  const { t } = useTranslation();
  useEffect(() => {
    document.title = `${title} · ${t('console')}`;
  }, [title, t]);
  return (
    <>
      <header className="spread">
        <div>
          <h1>{title}</h1>
          <p className="soft">{lead}</p>
        </div>
        {action}
      </header>
      {children}
    </>
  );
};

export default Page;
