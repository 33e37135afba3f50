import { useTranslation } from 'react-i18next';
import { Tag } from '../../components';

export const VERDICT_TONES = {
  below: 'safe',
  about: 'neutral',
  above: 'caution',
};
const ICONS = { below: 'arrow-down', about: 'reorder-two', above: 'arrow-up' };

const causeText = (t, { kind, floor, pct }) => {
  if (kind === 'floor') {
    return t(`listing.cause.floor.${floor < 1 ? 'basement' : floor}`);
  }
  return pct < 0
    ? t('listing.cause.fell', { pct: -pct })
    : t('listing.cause.rose', { pct });
};

const VerdictTag = ({ estimate }) => {
  const { t } = useTranslation();
  if (!estimate) {
    return null;
  }
  const { verdict, cause } = estimate;
  const words = t(`listing.verdict.${verdict}`);
  return (
    <Tag
      tone={VERDICT_TONES[verdict]}
      icon={ICONS[verdict]}
      title={cause ? `${words} · ${causeText(t, cause)}` : words}
    />
  );
};

export default VerdictTag;
