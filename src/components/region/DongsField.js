import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_DONGS } from '../../../domain/office';
import { Button, Chip, ChipRow, Field, useFormField } from '..';
import RegionButton from './RegionButton';
import RegionSheet from './RegionSheet';
import { useRegion } from './useRegions';

const DongChip = ({ code, onRemove }) => {
  const { t } = useTranslation();
  const { data } = useRegion(code);
  // With its district, since dong names repeat.
  const name =
    data?.fullName.split(' ').slice(-2).join(' ') ?? t('region.unnamed');
  return (
    <Chip
      title={name}
      label={t('region.remove', { name })}
      trailingIcon="close"
      onPress={() => onRemove({ code })}
    />
  );
};

// A form field that holds the codes of several dongs.
const DongsField = ({ name, label, hint }) => {
  const { t } = useTranslation();
  const { value: codes, error, setValue } = useFormField(name);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const toggle = ({ code }) =>
    setValue(
      codes.includes(code)
        ? codes.filter(other => other !== code)
        : [...codes, code],
    );
  const chips = codes.map(code => (
    <DongChip key={code} code={code} onRemove={toggle} />
  ));
  return (
    <Field label={label} hint={hint} error={error}>
      <RegionButton
        label={label}
        placeholder={t('region.chooseDongs', { max: MAX_DONGS })}
        onPress={() => setOpen(true)}
      />
      {codes.length > 0 && <ChipRow>{chips}</ChipRow>}
      {open && (
        <RegionSheet
          title={label}
          chosen={codes}
          full={codes.length >= MAX_DONGS}
          onPick={toggle}
          onClose={close}
          footer={
            <>
              <ChipRow scroll>{chips}</ChipRow>
              <Button
                title={t('region.done', {
                  chosen: codes.length,
                  max: MAX_DONGS,
                })}
                onPress={close}
              />
            </>
          }
        />
      )}
    </Field>
  );
};

export default DongsField;
