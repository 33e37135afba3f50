import { useTranslation } from 'react-i18next';
import { OFFICE_AD_ITEMS } from '../../../domain/office';
import { TextField, ValueRow } from '../../components';
import { DongsField } from '../../components/region';

// What `office` has already given of its address and broker is only shown.
const OfficeContactFields = ({ office }) => {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="phone"
        label={t('agent.office.phone')}
        hint={t('agent.office.phoneHint')}
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      <DongsField
        name="dongCodes"
        label={t('agent.office.dongs')}
        hint={t('agent.office.dongsHint')}
      />
      {OFFICE_AD_ITEMS.map(name =>
        office?.[name] ? (
          <ValueRow
            key={name}
            label={t(`agent.adItems.${name}`)}
            value={office[name]}
          />
        ) : (
          <TextField
            key={name}
            name={name}
            label={t(`agent.adItems.${name}`)}
            hint={t('agent.office.adItemHint')}
          />
        ),
      )}
    </>
  );
};

export default OfficeContactFields;
