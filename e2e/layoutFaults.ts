/** Runs in the page. Lists text that is cut off or spills, small targets and colliding nodes. */
export function layoutFaults() {
  const faults = [];
  const shown = (selector, root = document) =>
    [...root.querySelectorAll(selector)].filter((element) =>
      element.checkVisibility({ visibilityProperty: true }),
    );
  const isWords = ({ textContent }) => !/^\p{Private_Use}$/u.test(textContent);
  const name = (element) => (element.ariaLabel ?? element.textContent).slice(0, 50);

  for (const text of shown('[dir=auto]').filter(isWords)) {
    const range = document.createRange();
    range.selectNodeContents(text);
    // A space at the end of a wrapped line may hang outside its box.
    const slack = /\s/.test(text.textContent)
      ? parseFloat(getComputedStyle(text).fontSize) * 0.7
      : 1.5;
    const { left, right, bottom } = range.getBoundingClientRect();
    let scrollsDown = false;
    for (let box = text; box; box = box.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(box);
      if (overflowX === 'auto') break;
      if (display === 'contents' || display === 'inline' || box.offsetHeight === 0) continue;
      scrollsDown ||= overflowY === 'auto';
      const frame = box.getBoundingClientRect();
      if (
        right > left &&
        (left < frame.left - slack ||
          right > frame.right + slack ||
          (!scrollsDown && bottom > frame.bottom + 6))
      ) {
        if (text.closest('[data-testid=heatmap]') && left >= 0 && right <= innerWidth) continue;
        faults.push(`spills: ${name(text)}`);
        break;
      }
    }
  }

  for (const control of shown(
    '[role=button], [role=radio], [role=switch], [role=tab], select, input',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 43.9) faults.push(`small target: ${name(control)}`);
  }

  for (const block of shown('[data-testid=code-block] [dir=auto]')) {
    const { lineHeight, paddingTop } = getComputedStyle(block);
    const lines = (block.offsetHeight - 2 * parseFloat(paddingTop)) / parseFloat(lineHeight);
    if (Math.round(lines) !== block.textContent.split('\n').length)
      faults.push(`code wraps: ${name(block)}`);
  }

  for (const diagram of shown('[data-testid=tree-diagram]')) {
    const boxes = shown('[data-testid=tree-node]', diagram).map((node) =>
      node.getBoundingClientRect(),
    );
    const collide = (a, b) =>
      a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
    if (boxes.some((a) => boxes.some((b) => collide(a, b))))
      faults.push(`nodes overlap: ${name(diagram)}`);
  }
  return faults;
}
