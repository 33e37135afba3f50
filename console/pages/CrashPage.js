import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import Notice from '../components/Notice';

const CrashPage = () => {
  const { t } = useTranslation();
  return (
    <main className="gate">
      <Notice tone="danger">{t('crash.message')}</Notice>
      <Button tone="main" onClick={() => window.location.reload()}>
        {t('crash.reload')}
      </Button>
    </main>
  );
};

export default CrashPage;
