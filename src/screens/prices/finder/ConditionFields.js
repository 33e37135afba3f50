import { useTranslation } from 'react-i18next';
import { PROPERTY_TYPES } from '../../../../domain/fields';
import { Chip, ChipRow, ChoiceChips, useFormField } from '../../../components';
import { RegionPicker } from '../../../components/region';
import { SIZE_PRESETS } from './conditions';
import RangeField from './RangeField';

const SizePresets = () => {
  const { t } = useTranslation();
  const { value, setValue } = useFormField('criteria.areaPyeong');
  return (
    <ChipRow>
      {SIZE_PRESETS.map(({ name, areaM2, range }) => {
        const selected = value?.min === range.min && value?.max === range.max;
        return (
          <Chip
            key={name}
            title={t('finder.preset', { name, areaM2 })}
            selected={selected}
            onPress={() => setValue(selected ? {} : range)}
          />
        );
      })}
    </ChipRow>
  );
};

const ConditionFields = () => {
  const { t } = useTranslation();
  const region = useFormField('dongCode');
  const type = useFormField('type');
  return (
    <>
      <RegionPicker
        anyLevel
        optional
        placeholder={t('prices.nationwide')}
        value={region.value}
        onChange={region.setValue}
      />
      <ChoiceChips
        scroll
        label={t('prices.type')}
        options={[
          { value: null, label: t('finder.allTypes') },
          ...PROPERTY_TYPES.map(value => ({
            value,
            label: t(`common.propertyType.${value}`),
          })),
        ]}
        value={type.value}
        onChange={type.setValue}
      />
      <RangeField criterion="areaPyeong" hint={t('finder.hints.area')}>
        <SizePresets />
      </RangeField>
      <RangeField criterion="priceKrw" hint={t('finder.hints.price')} />
      <RangeField criterion="ageYears" />
      <RangeField criterion="households" />
      <RangeField criterion="jeonseRatio" hint={t('finder.hints.ratio')} />
      <RangeField criterion="gapKrw" hint={t('finder.hints.gap')} />
      <RangeField criterion="rooms" hint={t('finder.hints.rooms')} />
      <RangeField criterion="schoolM" hint={t('finder.hints.school')} />
    </>
  );
};

export default ConditionFields;
