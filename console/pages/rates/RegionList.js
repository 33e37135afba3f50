import { useQuery } from '@tanstack/react-query';
import { useField } from 'formik';
import { useState } from 'react';
import { messageIn } from '../../../domain/fieldMessages';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import { useWording } from '../../hooks/useWording';
import { regionsQuery } from '../../services/rates';
import RegionName, { CODE_LENGTHS, fullCode } from './RegionName';

const LEVELS = ['province', 'district', 'dong'];

const RegionSelect = ({ depth, chosen, onChange }) => {
  const { t } = useWording();
  const parent = chosen[depth - 1];
  const regions = useQuery(regionsQuery(parent && fullCode(parent)));
  const label = t(`rates.levels.${LEVELS[depth]}`);
  const choose = ({ target }) =>
    onChange([...chosen.slice(0, depth), target.value].filter(Boolean));
  return (
    <div className="control">
      <select aria-label={label} value={chosen[depth] ?? ''} onChange={choose}>
        <option value="">{parent ? t('all') : label}</option>
        {regions.data?.items.map(({ code, name }) => (
          <option key={code} value={code.slice(0, CODE_LENGTHS[depth])}>
            {name}
          </option>
        ))}
      </select>
    </div>
  );
};

const RegionList = ({ path }) => {
  const { t, language } = useWording();
  const [{ value: codes }, { error }, { setValue }] = useField(path);
  const [chosen, setChosen] = useState([]);
  const errors = [].concat(error ?? []);
  const add = () => {
    const added = chosen.at(-1);
    setValue([...codes.filter(code => !code.startsWith(added)), added].sort());
  };
  return (
    <div className="stack">
      <div className="row">
        {codes.map((code, index) => (
          <button
            key={code}
            type="button"
            className={`chip ${errors[index] ? 'danger' : 'info'}`}
            onClick={() => setValue(codes.toSpliced(index, 1))}
          >
            <span className="unseen">{t('remove')}</span>
            <RegionName code={code} />
            <Icon name="close" />
          </button>
        ))}
      </div>
      {error && (
        <small className="fault" role="alert">
          {messageIn(language, errors.find(Boolean))}
        </small>
      )}
      <div className="row">
        {LEVELS.slice(0, chosen.length + 1).map((level, depth) => (
          <RegionSelect
            key={level}
            depth={depth}
            chosen={chosen}
            onChange={setChosen}
          />
        ))}
        <Button disabled={chosen.length === 0} onClick={add}>
          {t('rates.addRegion')}
        </Button>
      </div>
    </div>
  );
};

export default RegionList;
