import { NONE, useWording } from '../../hooks/useWording';
import RegionName from './RegionName';

const cellText = ({ meta }, typed, language) => {
  const value = typed === '' ? null : typed;
  const option = meta.options?.find(each => each.value === value);
  if (value === null || value === undefined) {
    return NONE;
  }
  return meta.kind === 'percent'
    ? `${value}%`
    : (option?.label[language] ?? value.toLocaleString('en'));
};

// Each difference is { labels, from, to }, or for a list of regions { labels, sign, code }.
const differences = (shape, before, after, labels, wording) => {
  const { t, language } = wording;
  const inner = (part, key, label) =>
    differences(part, before?.[key], after?.[key], [...labels, label], wording);
  const missingFrom = (codes, others, sign) =>
    codes
      .filter(code => !others.includes(code))
      .map(code => ({ labels, sign, code }));
  switch (shape.meta.kind) {
    case 'group':
      return Object.entries(shape.fields).flatMap(([key, field]) =>
        inner(field, key, field.meta.label[language]),
      );
    case 'bands':
      return (after.length > before.length ? after : before).flatMap(
        (band, index) =>
          inner(shape.innerType, index, t('rates.band', { number: index + 1 })),
      );
    case 'regions':
      return [
        ...missingFrom(after, before, '+'),
        ...missingFrom(before, after, '−'),
      ];
    default: {
      const [from, to] = [before, after].map(value =>
        cellText(shape, value, language),
      );
      return from === to ? [] : [{ labels, from, to }];
    }
  }
};

const Changes = ({ shape, before, after }) => {
  const wording = useWording();
  return differences(shape, before, after, [], wording).map(
    ({ labels, from, to, sign, code }, index) => (
      <div key={index}>
        {code ? (
          <>
            {sign} <RegionName code={code} />
          </>
        ) : (
          <>
            {labels.join(' · ')}: {from} → <strong>{to}</strong>
          </>
        )}
      </div>
    ),
  );
};

export default Changes;
