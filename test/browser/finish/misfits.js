/**
 * Runs in the page. Lists the text on top that spills out of its box, is cut off, lies over other
 * text, or has a word or an amount broken across lines.
 */
export function findMisfits() {
  const top = [...document.querySelectorAll('#root, [role=dialog], [role=alertdialog]')].at(-1);
  const misfits = [];
  const lines = [];

  const rectsOf = (node, start = 0, end = node.length) => {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  };

  /** Checks each box around the text, and gives the scroller or layer that the text moves with. */
  function checkBoxes(node, rects) {
    for (let box = node.parentElement; box !== top; box = box.parentElement) {
      const { overflowX, overflowY, display, position } = getComputedStyle(box);
      if (overflowX === 'auto') return box;
      const { left, right } = box.getBoundingClientRect();
      const spills = rects.some((rect) => rect.left < left - 1 || rect.right > right + 1);
      if (spills && display !== 'contents') misfits.push(`spills: ${node.data}`);
      if (overflowY === 'auto' || position === 'absolute') return box;
    }
    return top;
  }

  const walker = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    if (!element.checkVisibility() || element.closest('[inert]')) continue;

    const rectsOfEach = (pattern) =>
      [...node.data.matchAll(pattern)].map(({ index, 0: word }) =>
        rectsOf(node, index, index + word.length),
      );
    const rects = rectsOfEach(/\S+/g).flat();
    const layer = checkBoxes(node, rects);
    lines.push(...rects.map((rect) => ({ rect, node, layer })));

    if (rectsOfEach(/\d[\d.,]{3,}\d|\p{Script=Latin}+/gu).some((pieces) => pieces.length > 1)) {
      misfits.push(`broken: ${node.data}`);
    }
    const hidesOverflow = getComputedStyle(element).overflowY === 'hidden';
    if (hidesOverflow && element.scrollHeight > element.clientHeight + 4)
      misfits.push(`cut: ${node.data}`);
  }

  // A line's box is taller than its letters, so only its middle counts.
  const overlaps = (a, b) =>
    a.left < b.right - 1 &&
    b.left < a.right - 1 &&
    Math.abs(a.top + a.bottom - b.top - b.bottom) < (a.height + b.height) * 0.6;
  lines.forEach((a, index) => {
    for (const b of lines.slice(index + 1)) {
      if (a.layer === b.layer && a.node !== b.node && overlaps(a.rect, b.rect)) {
        misfits.push(`overlap: ${a.node.data} / ${b.node.data}`);
      }
    }
  });

  for (const input of top.querySelectorAll('input[inputmode]')) {
    if (input.scrollWidth > input.clientWidth + 1) misfits.push(`cut: ${input.value}`);
  }
  return [...new Set(misfits)];
}

/**
 * Runs in the page. A browser has no text size setting that reaches the app, so this multiplies
 * every size that the theme sets, as a phone's does. Icons and chart axes keep theirs there too.
 * Gives the function that puts the sizes back.
 */
export function enlargeText(factor) {
  const texts = document.querySelectorAll('[dir=auto], input, textarea');
  const sizes = [...texts].map((text) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(text);
    return { text, fontFamily, fontSize, lineHeight, inline: text.style.cssText };
  });
  for (const { text, fontFamily, fontSize, lineHeight } of sizes) {
    if (fontFamily.includes('material-community')) continue;
    text.style.fontSize = `calc(${fontSize} * ${factor})`;
    text.style.lineHeight = `calc(${lineHeight} * ${factor})`;
  }
  return () => sizes.forEach(({ text, inline }) => (text.style.cssText = inline));
}
