import { refreshFigures } from '../../server/figures/refreshFigures.js';
import { seedComplex, seedDeals } from '../../server/testing/seedPlaces.js';
import { startTestServer, TODAY } from '../../server/testing/testServer.js';

const UDONG = { code: '2635010500', fullName: '부산광역시 해운대구 우동' };

const deal = (dealDate, millions, fields) => ({
  dealDate,
  priceKrw: millions * 1e6,
  ...fields,
});

// Cheongun-dong has a `big` complex, whose 84 m² rose from 500M to 600M, a small
// one and an officetel. The dearest home of all is in Busan.
export const startWithComplexes = async t => {
  const server = await startTestServer(t);
  const add = async (fields, deals) => {
    const complex = await seedComplex(server, fields);
    await seedDeals(server, complex, deals);
    return complex;
  };
  const big = await add(
    {
      name: '한빛마을',
      households: 1200,
      completionYear: 2016,
      nearestElementaryM: 300,
    },
    [
      deal('2025-06-01', 490),
      deal('2025-07-01', 510),
      deal('2026-06-01', 590),
      deal(TODAY, 610, { direct: 1 }),
      deal('2026-06-02', 420, { kind: 'jeonse' }),
      deal('2026-06-03', 300, { kind: 'jeonse', renewal: 1 }),
      deal('2026-07-01', 400, { areaM2: 59.9 }),
    ],
  );
  await add(
    {
      name: '솔마을',
      lot: '2',
      lat: 37.57,
      households: 120,
      completionYear: 1995,
      nearestElementaryM: 900,
    },
    [deal('2026-07-01', 300, { areaM2: 45 })],
  );
  await add({ name: '청운타워', lot: '3', type: 'officetel' }, [
    deal('2026-05-31', 200, { areaM2: 25 }),
  ]);
  await add({ name: '바다마을', dong: UDONG, lat: null, lng: null }, [
    deal(TODAY, 2000, { areaM2: 150 }),
  ]);
  await refreshFigures(server);
  return { server, big };
};

export const radio = (scope, name) =>
  scope.getByRole('radio', { name, exact: true });

export const heading = (scope, name) =>
  scope.getByRole('heading', { name, exact: true });

// A pressable row is named by all of its text.
export const rowNamed = (scope, name) => scope.getByRole('button', { name });
