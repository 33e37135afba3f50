import { ratesOn } from '../../domain/rates/rateTables.js';

export const RATES_TOPIC = 'rates';

export const presentEdition = ({ valuesJson, ...row }) => ({
  ...row,
  values: JSON.parse(valuesJson),
});

export const savedEditions = async db =>
  (await db.selectFrom('rateEditions').selectAll().execute()).map(
    presentEdition,
  );

// Gives a function that answers with today's rates. It reads the store only
// after some process has saved or withdrawn an edition.
export const watchRates = ({ db, clock, versions }) => {
  const cached = versions.cached([RATES_TOPIC], async () => ({
    saved: await savedEditions(db),
  }));
  return async () => {
    const known = await cached();
    const today = clock.today();
    if (known.rates?.today !== today) {
      known.rates = ratesOn(today, known.saved);
    }
    return known.rates;
  };
};
