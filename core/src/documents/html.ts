import escapeHtml from 'escape-html';

/** HTML that is safe to print. Only `html` and `trustedMarkup` make it. */
class Markup {
  constructor(readonly source: string) {}
}

export type { Markup };

type Part = Markup | string | number | false | null | undefined | readonly Part[];

function render(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(render).join('');
  return part === false || part == null ? '' : escapeHtml(String(part));
}

/** A template whose values stay text, unless they are markup themselves. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]): Markup =>
  new Markup(strings.map((text, index) => text + render(parts[index])).join(''));

/** For markup that Rigyard generated, such as a QR code. Never for anything a person typed. */
export const trustedMarkup = (source: string): Markup => new Markup(source);
