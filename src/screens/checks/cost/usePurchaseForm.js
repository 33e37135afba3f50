import { prepareDataForValidation } from 'formik';
import { useEffect } from 'react';
import { purchaseForm } from '../../../../domain/cost/purchaseForm';
import { regionStatus } from '../../../../domain/cost/regionStatus';
import { useRegion } from '../../../components/region';
import { useDebounced, useForm } from '../../../hooks';

const TYPING_PAUSE_MS = 700;
const UNKNOWN_REGION = { regulated: false, metro: '', capitalArea: '' };

const statusAt = (code, rates) =>
  code ? regionStatus(code, rates) : UNKNOWN_REGION;

// Formik's own check lands a render late, which would leave a stale total on screen.
const readPurchase = values => {
  // A follow-up answer counts only while its question is shown.
  const sellingOldHome = values.temporaryTwoHomes && values.sellingOldHome;
  const answers = prepareDataForValidation({ ...values, sellingOldHome });
  try {
    return {
      purchase: purchaseForm.validateSync(answers, {
        abortEarly: false,
      }),
    };
  } catch ({ inner }) {
    return { wrongField: inner.find(({ path }) => values[path] !== '')?.path };
  }
};

// Gives the `form`, and either its valid `purchase` or, unless it is merely
// unfinished, its first `wrongField`.
export const usePurchaseForm = (home, rates) => {
  const form = useForm({
    schema: purchaseForm,
    initialValues: {
      priceKrw: home.priceKrw ?? '',
      areaM2: home.areaM2 ?? '',
      type: home.type ?? 'apartment',
      dongCode: home.dongCode ?? null,
      homesAfter: 1,
      ...statusAt(home.dongCode, rates),
    },
  });
  const { values, setValues, setTouched } = form;

  const code = useRegion(values.dongCode).data?.code ?? values.dongCode;
  const { regulated, metro, capitalArea } = statusAt(code, rates);
  useEffect(() => {
    setValues(current => ({ ...current, regulated, metro, capitalArea }));
  }, [code, regulated, metro, capitalArea, setValues]);

  // The form is never sent, so a field shows its error once the typing pauses.
  const settled = useDebounced(values, TYPING_PAUSE_MS);
  useEffect(() => {
    setTouched(
      Object.fromEntries(
        Object.entries(settled).map(([name, value]) => [name, value !== '']),
      ),
    );
  }, [settled, setTouched]);

  return { form, ...readPurchase(values) };
};
