import { useWording } from '../hooks/useWording';
import Button from './Button';
import Notice from './Notice';

const Failure = ({ error, onRetry }) => {
  const { t, errorText } = useWording();
  return (
    error && (
      <Notice tone="danger">
        {errorText(error)}{' '}
        {onRetry && <Button onClick={() => onRetry()}>{t('retry')}</Button>}
      </Notice>
    )
  );
};

export default Failure;
