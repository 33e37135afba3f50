import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { changesAnswer } from '../../../../domain/cost/purchaseCost';
import { PROPERTY_TYPES } from '../../../../domain/fields';
import {
  ChoiceField,
  Fold,
  MoneyField,
  NumberField,
  SwitchField,
} from '../../../components';
import { claimsText } from './costText';

const Question = ({ name, values }) => {
  const { t } = useTranslation();
  return (
    <SwitchField
      name={name}
      label={t(`cost.fields.${name}`, values)}
      hint={t(`cost.hints.${name}`, values)}
    />
  );
};

const RegionFact = ({ name }) => {
  const { t } = useTranslation();
  const options = [
    { value: true, label: t('cost.yes') },
    { value: false, label: t('cost.no') },
    { value: '', label: t('cost.notSure') },
  ];
  return (
    <ChoiceField
      name={name}
      label={t(`cost.fields.${name}`)}
      options={options}
    />
  );
};

const MoreFields = ({ purchase, rates }) => {
  const { t } = useTranslation();
  const { values, errors } = useFormikContext();
  const { surcharge, loanLimit } = rates.tables;
  const isHome = values.type !== 'officetel';
  const matters = name => purchase && changesAnswer(name, purchase, rates);
  return (
    <Fold
      icon="options"
      title={t('cost.more')}
      caption={claimsText(t, values, t('cost.hints.more'))}
      forceOpen={Boolean(
        errors.type || errors.assessedKrw || errors.agreedBrokeragePct,
      )}
    >
      <ChoiceField
        name="type"
        label={t('cost.fields.type')}
        options={PROPERTY_TYPES.map(value => ({
          value,
          label: t(`common.propertyType.${value}`),
        }))}
      />
      {isHome && <Question name="firstTime" />}
      {matters('depopulatingArea') && <Question name="depopulatingArea" />}
      {isHome && <Question name="childbirth" />}
      {isHome && values.homesAfter === 2 && (
        <>
          <Question name="temporaryTwoHomes" values={surcharge.sellWithin} />
          {values.temporaryTwoHomes && (
            <Question
              name="sellingOldHome"
              values={{ months: loanLimit.sellWithinMonths }}
            />
          )}
        </>
      )}
      {Boolean(isHome || values.assessedKrw || errors.assessedKrw) && (
        <MoneyField
          name="assessedKrw"
          label={t('cost.fields.assessedKrw')}
          hint={t('cost.hints.assessedKrw')}
          steps={[]}
        />
      )}
      {matters('redevelopmentZone') && <Question name="redevelopmentZone" />}
      <NumberField
        decimal
        name="agreedBrokeragePct"
        unit="%"
        label={t('cost.fields.agreedBrokeragePct')}
        hint={t('cost.hints.agreedBrokeragePct')}
      />
      <Question name="selfFiling" />
      {isHome && <RegionFact name="capitalArea" />}
      {isHome && <RegionFact name="metro" />}
    </Fold>
  );
};

export default MoreFields;
