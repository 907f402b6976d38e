import type { View } from 'react-native';

const byPlace = ({ style: a }: HTMLElement, { style: b }: HTMLElement): number =>
  parseFloat(a.top) - parseFloat(b.top) || parseFloat(a.left) - parseFloat(b.left);

/**
 * A recycled row is drawn in its new place but keeps its old one in the document, which is the
 * order that Tab and screen readers follow. The focused row stays put, since a move would blur it.
 */
export function orderRows(list: View | null): void {
  if (!(list instanceof HTMLElement)) return;
  const cells = [...list.querySelectorAll('.list-row')]
    .flatMap((row) => row.parentElement ?? [])
    .sort(byPlace);
  if (cells.length === 0) return;
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const fixed = focused >= 0 ? focused : Math.floor(cells.length / 2);
  cells.slice(fixed).reduce((previous, cell) => {
    if (previous.nextSibling !== cell) previous.after(cell);
    return cell;
  });
  cells.slice(0, fixed + 1).reduceRight((next, cell) => {
    if (next.previousSibling !== cell) next.before(cell);
    return cell;
  });
}
