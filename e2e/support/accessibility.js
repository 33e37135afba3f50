import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import axe from 'axe-core';

const AREAS = readdirSync(new URL('../../src/i18n/en', import.meta.url)).map(
  file => file.split('.')[0],
);
const UNFINISHED_TEXT = new RegExp(
  `(?<![\\w@.-])(${AREAS.join('|')})\\.(?!csv|zip|xlsx|txt)[a-zA-Z][\\w.]*|{{\\w+}}|\\b(undefined|NaN)\\b|\\[object Object]`,
  'g',
);

const axeFindings = async () => {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`,
      ),
    );
};

// Text or fields that pass the window's side, other than in a row made to slide.
const overflowing = () => {
  const slides = element =>
    Boolean(element) &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      slides(element.parentElement));
  const holdsText = element =>
    element.matches('input, textarea') ||
    [...element.childNodes].some(
      node => node.nodeType === Node.TEXT_NODE && node.data.trim(),
    );
  return [...document.body.querySelectorAll('*')]
    .filter(element => {
      const { left, right, width } = element.getBoundingClientRect();
      return (
        width > 1 &&
        (left < -1 || right > window.innerWidth + 1) &&
        holdsText(element) &&
        !element.closest('[aria-hidden="true"], .maplibregl-map') &&
        !slides(element)
      );
    })
    .map(element => `overflows: ${element.textContent || element.outerHTML}`);
};

// Fails on axe's serious findings, sideways overflow and untranslated keys.
export const checkAccessibility = async page => {
  await page.evaluate(axe.source);
  // A dialog or a pressed button is judged once it has settled.
  await page.waitForFunction(
    () =>
      !document.querySelector('[aria-modal="true"]:not([role])') ||
      document.querySelector('[role="dialog"]'),
  );
  const words = await page.evaluate(() =>
    [
      document.body.innerText,
      ...[...document.querySelectorAll('[aria-label]')].map(
        element => element.ariaLabel,
      ),
    ].join('\n'),
  );
  assert.deepEqual(
    [
      ...(await page.evaluate(axeFindings)),
      ...(await page.evaluate(overflowing)),
      ...(words.match(UNFINISHED_TEXT) ?? []).map(
        found => `untranslated: ${found}`,
      ),
    ],
    [],
  );
};
