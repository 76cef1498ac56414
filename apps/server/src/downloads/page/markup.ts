import escapeHtml from 'escape-html';

/** HTML of our own making. Anything else that is put into it is text. */
export class Markup {
  constructor(readonly source: string) {}
}

export type Content = Markup | string | false | undefined | Content[];

function sourceOf(content: Content): string {
  if (Array.isArray(content)) return content.map(sourceOf).join('');
  return content instanceof Markup ? content.source : escapeHtml(content || '');
}

/** A template that escapes what it is given. It isn't named `html`, or Prettier would add spaces between the words. */
export const markup = (own: TemplateStringsArray, ...given: Content[]): Markup =>
  new Markup(own.map((part, index) => part + sourceOf(given[index])).join(''));
