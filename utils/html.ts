import escapeHtml from 'escape-html';

export interface Html {
  readonly markup: string;
}

type Content = Html | string | number | false | null | undefined | Content[];

function render(content: Content): string {
  if (content == null || content === false) return '';
  if (Array.isArray(content)) return content.map(render).join('');
  return typeof content === 'object' ? content.markup : escapeHtml(String(content));
}

/** A template in which every value is escaped, unless it is itself a template. */
export const html = (parts: TemplateStringsArray, ...values: Content[]): Html => ({
  markup: parts.map((part, index) => part + render(values[index])).join(''),
});
