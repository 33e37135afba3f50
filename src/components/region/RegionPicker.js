import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RegionButton from './RegionButton';
import RegionSheet from './RegionSheet';
import { useRegion } from './useRegions';

// One dong by its code, or with `anyLevel` also a whole province or district.
// With `optional` it can be cleared, to null.
const RegionPicker = ({
  label,
  placeholder,
  value,
  onChange,
  anyLevel,
  optional,
  style,
}) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const region = useRegion(value);
  const title = label ?? t('region.label');
  const pick = picked => {
    setOpen(false);
    onChange(picked.code, picked);
  };
  return (
    <>
      <RegionButton
        label={title}
        value={
          value ? (region.data?.fullName ?? t('region.unnamed')) : undefined
        }
        placeholder={placeholder ?? t('region.choose')}
        onPress={() => setOpen(true)}
        onClear={optional && value ? () => onChange(null) : undefined}
        style={style}
      />
      {open && (
        <RegionSheet
          title={title}
          chosen={value ? [region.data?.code ?? value] : []}
          anyLevel={anyLevel}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default RegionPicker;
