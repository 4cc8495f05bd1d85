import { countTo } from '../../domain/lists';

export const CHART_HEIGHT = 180;
const MARGIN = { top: 10, right: 8, bottom: 26, left: 12 };
const MOST_STEPS = 4;

/** About how wide the longest of some labels is in the axis type, where CJK is wider than Latin. */
export const widestOf = (labels) =>
  Math.max(...labels.map((label) => 7.5 * label.length + 5 * label.replace(/[ -ÿ]/g, '').length));

/** Round values from zero up past the largest, in steps of 1, 2 or 5 and never under `unit`. */
function ticksUpTo(largest, unit) {
  const rough = Math.max(largest / MOST_STEPS, unit);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = [1, 2, 5, 10].find((factor) => factor * magnitude >= rough) * magnitude;
  return countTo(Math.max(1, Math.ceil(largest / step)) + 1).map((index) => index * step);
}

/** Where things go in a chart of `slots` equal columns whose values reach `largest`. */
export function plotOf({ width, slots, largest, unit, tickLabel }) {
  const ticks = ticksUpTo(largest, unit);
  const left = widestOf(ticks.map(tickLabel)) + MARGIN.left;
  const right = width - MARGIN.right;
  const bottom = CHART_HEIGHT - MARGIN.bottom;
  const slotWidth = (right - left) / slots;
  const x = (slot) => left + (slot + 0.5) * slotWidth;
  const y = (value) => bottom - (value / ticks.at(-1)) * (bottom - MARGIN.top);

  return {
    ticks,
    left,
    slotWidth,
    x,
    y,
    slotAt: (position) =>
      Math.max(0, Math.min(slots - 1, Math.floor((position - left) / slotWidth))),
    across: (value) => `M${left} ${y(value)}H${right}`,
    upright: (slot) => `M${x(slot)} ${MARGIN.top}V${bottom}`,
    // A zero still gets a sliver, to tell it from a gap.
    bar: (slot, value) => `M${x(slot)} ${bottom}V${Math.min(y(value), bottom - 2)}`,
    line: (values, firstSlot = 0) =>
      values
        .map((value, index) => `${index ? 'L' : 'M'}${x(firstSlot + index)} ${y(value)}`)
        .join(''),
  };
}
