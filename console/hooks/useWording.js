import { useTranslation } from 'react-i18next';
import { messageIn } from '../../domain/fieldMessages';

// Swedish is the locale that writes 2027-01-31 14:05.
const KOREAN_TIME = new Intl.DateTimeFormat('sv', {
  dateStyle: 'short',
  timeStyle: 'short',
  timeZone: 'Asia/Seoul',
});

export const NONE = '–';

export const timeText = instant =>
  instant ? KOREAN_TIME.format(new Date(instant)) : NONE;

export const countText = count => count?.toLocaleString('en') ?? NONE;

export const useWording = () => {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const errorText = ({ code, message }) =>
    i18n.exists(`errors.${code}`)
      ? t(`errors.${code}`)
      : messageIn(language, message);
  return { t, language, errorText };
};
