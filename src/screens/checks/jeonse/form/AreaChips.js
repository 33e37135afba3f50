import { useTranslation } from 'react-i18next';
import { ChoiceChips, useFormField } from '../../../../components';
import { useApiQuery } from '../../../../hooks';
import { fetchAssessedAreas } from '../../../../services/jeonseChecks';

const MOST_THAT_WRAP = 9;

// A large complex has dozens of areas, so what is typed narrows them.
const narrowed = (areas, typedM2) => {
  const near = areas.filter(area => Math.abs(area - typedM2) <= 1);
  return areas.length > MOST_THAT_WRAP && near.length > 0 ? near : areas;
};

// A shortcut only: while the areas are not here, one can still be typed.
const AreaChips = ({ addressKey }) => {
  const { t } = useTranslation();
  const { value, setValue } = useFormField('areaM2');
  const { data } = useApiQuery(
    ['assessedAreas', addressKey],
    call => fetchAssessedAreas(addressKey, call),
    { meta: { persist: false } },
  );
  const areas = narrowed(data?.items ?? [], value);
  return (
    areas.length > 0 && (
      <ChoiceChips
        label={t('jeonse.form.areasHere')}
        scroll={areas.length > MOST_THAT_WRAP}
        // Unrounded, since two areas can differ in the fourth decimal.
        options={areas.map(area => ({ value: area, label: `${area} m²` }))}
        value={value}
        onChange={setValue}
      />
    )
  );
};

export default AreaChips;
