/** A frame's callbacks run before it is painted, and a timer set in one runs after. */
export function afterPaint(work: () => void): void {
  requestAnimationFrame(() => setTimeout(work));
}
