import { dataFreshness } from '../loader/queries.js';

export default async app => {
  app.get(
    '/status',
    {
      config: { access: 'guest' },
      schema: {
        summary:
          "Today's date, how fresh the data is, and whether it is a sample",
      },
    },
    async () => ({
      today: app.clock.today(),
      sample: app.sample,
      mapboxToken: app.settings.mapboxToken ?? null,
      data: await dataFreshness(app.db),
    }),
  );
};
