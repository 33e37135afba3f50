// Worked examples from the government and from other calculators.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { needsRealData, readReference } from '../testing/realData.js';
import { seedOperator } from '../testing/seedPeople.js';
import { startTestServer, TODAY } from '../testing/testServer.js';

const USUAL_DISCOUNT_PCT = 16.1343;

const requestFor = inputs => ({
  priceKrw: 700e6,
  areaM2: inputs.over85 ? 101 : 84,
  regulated: false,
  homesAfter: 1 + (inputs.homesKept ?? 0),
  type: inputs.officetel ? 'officetel' : inputs.kind,
  depopulatingArea: inputs.reliefCapKrw === 3e6,
  ...(inputs.lowAssessedException && {
    assessedKrw: 180e6,
    capitalArea: false,
  }),
  ...inputs,
});

const figuresOf = cost => ({
  ...cost,
  taxTotal: cost.acquisitionTax + cost.educationTax + cost.ruralTax,
  ratePct: cost.reasons.acquisitionTax[0].ratePct,
  fee: cost.brokerageFee,
  feeWithVat: cost.brokerageFee + cost.brokerageVat,
  maxLoanBeforeDsr: cost.maxLoan,
  baseFee: cost.reasons.scrivenerFee[0].baseKrw,
});

test('every worked example matches to the won', needsRealData, async t => {
  const server = await startTestServer(t);
  const { token } = await seedOperator(server);
  const { published, derived } = readReference('cost-examples.json');
  const examples = [...published, ...derived].filter(
    ({ kind }) => kind !== 'hug',
  );
  assert.ok(examples.length > 0);

  for (const { id, inputs, expected } of examples) {
    await t.test(id, async () => {
      const discountPct = inputs.discountPct ?? USUAL_DISCOUNT_PCT;
      await server.call('POST /operator/rate-tables/bondDiscount', {
        token,
        body: { effectiveFrom: TODAY, values: { discountPct } },
      });
      const { body } = await server.call('POST /purchase-cost', {
        body: { vat: 'feeWithVat' in expected, ...requestFor(inputs) },
      });
      for (const [name, value] of Object.entries(expected)) {
        assert.equal(figuresOf(body)[name], value, name);
      }
    });
  }
});
