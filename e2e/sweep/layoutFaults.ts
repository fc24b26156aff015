/**
 * Runs inside the page, so it can use nothing from outside itself. `labels`
 * are the interface's own texts: a user's long name may end in an ellipsis,
 * but a label may not.
 */
export function layoutFaults(labels: string[]): string[] {
  const TOLERANCE = 1.5;
  const faults = new Set<string>();
  const report = (fault: string, text: string) =>
    faults.add(`${fault}: ${text.trim().slice(0, 70)}`);

  const patterns = labels.map((label) => {
    const escaped = label.replace(/[.*+?^$()|[\]\\]/g, '\\$&');
    return new RegExp(`^${escaped.replace(/\{\{count\}\}/g, '[\\d\\s.,]+')}$`);
  });
  const isLabel = (text: string) => patterns.some((label) => label.test(text));

  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  const isShown = (element: Element) =>
    element.checkVisibility({
      opacityProperty: true,
      visibilityProperty: true,
    }) && !element.closest('[inert]');

  function ancestorsOf(element: Element | null): Element[] {
    return element ? [element, ...ancestorsOf(element.parentElement)] : [];
  }

  const scrolls = (overflow: string) => /auto|scroll/.test(overflow);

  function linesOf(node: Text, from = 0, to = node.length): DOMRect[] {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  /** The element that cuts the line off on this axis, unless one nearer scrolls to it. */
  function cutter(line: DOMRect, parent: Element, axis: 'X' | 'Y') {
    for (const box of ancestorsOf(parent)) {
      const overflow = getComputedStyle(box)[`overflow${axis}`];
      if (scrolls(overflow)) return undefined;
      if (overflow === 'visible' && box !== document.body) continue;
      const edge = box.getBoundingClientRect();
      const excess =
        axis === 'X'
          ? Math.max(edge.left - line.left, line.right - edge.right)
          : Math.max(edge.top - line.top, line.bottom - edge.bottom);
      // A line's box includes the space above and below its letters.
      if (excess > (axis === 'X' ? TOLERANCE : line.height / 4)) return box;
    }
  }

  const hasEllipsis = (box: Element) =>
    getComputedStyle(box).textOverflow === 'ellipsis';

  const placed: { text: string; line: DOMRect; layer: Element | undefined }[] =
    [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const parent = node.parentElement!;
    const text = node.data;
    if (!/[\p{L}\p{N}]/u.test(text) || !isShown(parent)) continue;

    const layer = ancestorsOf(parent).find((box) => {
      const { overflowX, overflowY } = getComputedStyle(box);
      return scrolls(overflowX) || scrolls(overflowY);
    });
    for (const line of linesOf(node)) {
      const box = cutter(line, parent, 'X') ?? cutter(line, parent, 'Y');
      if (!box) placed.push({ text, line, layer });
      else if (!hasEllipsis(box) || isLabel(text)) report('clipped', text);
    }
    for (const { 0: word, index } of text.matchAll(/\p{L}{2,}|\d[\d.,]*\d/gu)) {
      const tops = linesOf(node, index, index + word.length).map(
        ({ top }) => top
      );
      if (new Set(tops).size > 1) report('broken within a word', word);
    }
  }

  // What floats over a scrolling list may cover it, so only neighbours count.
  placed.forEach((a, index) => {
    for (const b of placed.slice(index + 1)) {
      const width =
        Math.min(a.line.right, b.line.right) -
        Math.max(a.line.left, b.line.left);
      const height =
        Math.min(a.line.bottom, b.line.bottom) -
        Math.max(a.line.top, b.line.top);
      if (
        a.layer === b.layer &&
        width > TOLERANCE &&
        height > a.line.height / 3
      ) {
        report('overlapping', `${a.text.slice(0, 30)} / ${b.text}`);
      }
    }
  });

  const ruler = document.createElement('canvas').getContext('2d')!;
  for (const input of root.querySelectorAll<HTMLInputElement>(
    'input:placeholder-shown'
  )) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    ruler.font = font;
    const room =
      input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    if (
      isShown(input) &&
      ruler.measureText(input.placeholder).width > room + TOLERANCE
    ) {
      report('clipped placeholder', input.placeholder);
    }
  }
  return [...faults];
}
