import { useTranslation } from 'react-i18next';
import { areaText, m2Text, pyeongText } from '../../domain/areaText';
import { koreanDate } from '../../domain/dates';
import {
  exactWonText,
  fullWonText,
  groupDigits,
  wonText,
} from '../../domain/wonText';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

// `when` is YYYY-MM, YYYY-MM-DD or an instant, which is dated in Korea.
const dateText = (when, language) => {
  const [year, month, day] = koreanDate(when).split('-');
  return language === 'ko'
    ? `${year}.${month}.${day}`
    : `${MONTHS[month - 1]} ${Number(day)}, ${year}`;
};

const monthText = (when, language) => {
  const [year, month] = koreanDate(when).split('-');
  return language === 'ko'
    ? `${year}.${month}`
    : `${MONTHS[month - 1]} ${year}`;
};

const WRITERS = {
  won: wonText,
  exactWon: exactWonText,
  fullWon: fullWonText,
  area: areaText,
  m2: m2Text,
  pyeong: pyeongText,
  count: groupDigits,
  date: dateText,
  month: monthText,
};

// An unknown value reads as a dash, never as zero.
const formatsIn = language =>
  Object.fromEntries(
    Object.entries(WRITERS).map(([name, write]) => [
      name,
      value =>
        value === null || value === undefined ? '–' : write(value, language),
    ]),
  );

const FORMATS = { ko: formatsIn('ko'), en: formatsIn('en') };

export const useFormat = () => FORMATS[useTranslation().i18n.language];
