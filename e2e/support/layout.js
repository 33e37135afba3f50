import assert from 'node:assert/strict';

const layoutFaults = () => {
  const SLACK = 2;
  const TOUCH_SIZE = 44;
  const LEAST_ROOM = 120;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ];
  const boxOf = element => element.getBoundingClientRect();
  const scrolls = (element, axis) =>
    /auto|scroll/.test(getComputedStyle(element)[axis.overflow]);
  const holdsText = element =>
    element.matches('input, textarea') ||
    [...element.childNodes].some(
      node => node.nodeType === Node.TEXT_NODE && node.data.trim(),
    );
  const leaves = (box, holder, axis) =>
    holder !== document.body &&
    !scrolls(holder, axis) &&
    ((boxOf(holder).height > 0 &&
      (box[axis.start] < boxOf(holder)[axis.start] - SLACK ||
        box[axis.end] > boxOf(holder)[axis.end] + SLACK)) ||
      leaves(box, holder.parentElement, axis));

  const splitsWord = node =>
    node.nodeType === Node.TEXT_NODE &&
    [...node.data.matchAll(/(?<!\S)[₩\w,.%]+[원만억]?(?!\S)/g)].some(word => {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      return new Set([...range.getClientRects()].map(box => box.top)).size > 1;
    });

  const FAULTS = {
    'splits a word or number': element =>
      [...element.childNodes].some(splitsWord),
    'leaves its box': element =>
      holdsText(element) &&
      AXES.some(axis => leaves(boxOf(element), element.parentElement, axis)),
    'is too small to tap': element =>
      element.matches('button, [role=tab], [role=radio], [role=switch]') &&
      Math.min(boxOf(element).width, boxOf(element).height) < TOUCH_SIZE - 0.5,
    'has no room to scroll in': element =>
      scrolls(element, AXES[1]) &&
      element.clientHeight < Math.min(element.scrollHeight, LEAST_ROOM),
  };
  return [...document.body.querySelectorAll('*')]
    .filter(
      element =>
        element.checkVisibility() &&
        !element.closest('[aria-hidden="true"], .maplibregl-map'),
    )
    .flatMap(element =>
      Object.keys(FAULTS)
        .filter(fault => FAULTS[fault](element))
        .map(
          fault =>
            `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}" ${fault}`,
        ),
    );
};

// Fails on text that is clipped, split or spills over, on targets too small for a
// thumb, and on fixed parts that crowd out a screen's content.
export const checkLayout = async page => {
  await page.evaluate(() => document.fonts.ready);
  assert.deepEqual(await page.evaluate(layoutFaults), []);
};
