import { useTranslation } from 'react-i18next';
import { useBeforeUnload, useBlocker } from 'react-router';
import Button from './Button';
import Dialog from './Dialog';

const askFirst = event => event.preventDefault();

// While it is drawn, leaving the page takes a confirmation that names the `loss`.
const LeaveGuard = ({ loss, onLeave }) => {
  const { t } = useTranslation();
  const blocker = useBlocker(true);
  useBeforeUnload(askFirst);
  const leave = () => {
    onLeave?.();
    blocker.proceed();
  };
  return (
    blocker.state === 'blocked' && (
      <Dialog title={t('leaving.title')} onClose={blocker.reset}>
        <p>{loss}</p>
        <div className="row">
          <Button tone="main" onClick={blocker.reset}>
            {t('leaving.stay')}
          </Button>
          <Button onClick={leave}>{t('leaving.leave')}</Button>
        </div>
      </Dialog>
    )
  );
};

export default LeaveGuard;
