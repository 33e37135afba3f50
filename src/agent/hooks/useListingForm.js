import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SUSPICIOUS_PCT } from '../../../domain/discount';
import { listingForm } from '../../../domain/listing';
import { useDiscardGuard, useForm, useFormat } from '../../hooks';
import { useUnitQuestion } from '../../screens/requests/useUnitQuestion';
import { askToConfirm, notify } from '../../stores/overlays';
import { formValues } from '../formValues';
import { createListing, editListing } from '../services/listings';

const NEW_LISTING = { dealType: 'sale' };

// Posts a listing, or edits the one given.
export const useListingForm = listing => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const unitsAreMeant = useUnitQuestion();

  const send = (values, confirmPrice) => {
    // Blanks are sent too: in an edit they clear what was there.
    const body = { ...formValues(listingForm, values), confirmPrice };
    return listing ? editListing(listing.id, body) : createListing(body);
  };

  const sendIfMeant = values =>
    send(values, false).catch(async error => {
      if (error.code !== 'confirm_price') {
        throw error;
      }
      const meant = await askToConfirm({
        title: t('agent.form.confirm.title', {
          price: format.exactWon(values.priceKrw),
        }),
        message: t('agent.form.confirm.message', {
          average: format.won(error.details.averageKrw),
          pct: SUSPICIOUS_PCT,
        }),
        confirmLabel: t('agent.form.confirm.keep'),
        cancelLabel: t('agent.form.confirm.change'),
        destructive: true,
      });
      return meant && send(values, true);
    });

  const form = useForm({
    schema: listingForm,
    initialValues: formValues(listingForm, listing ?? NEW_LISTING),
    saves: true,
    onSubmit: async values => {
      if ((await unitsAreMeant(values)) && (await sendIfMeant(values))) {
        notify(t('agent.form.saved'));
        if (listing) {
          navigation.goBack();
        } else {
          navigation.popTo('MyListings', { status: 'active' });
        }
      }
    },
  });
  useDiscardGuard(form);
  return form;
};
