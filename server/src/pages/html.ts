/** Markup that is safe to send. Only the `html` tag and constants create it. */
export interface Html {
  readonly markup: string;
}

type Content = string | Html | readonly Html[] | false | undefined;

function renderContent(content: Content): string {
  if (!content) return '';
  if (typeof content === 'string') {
    return content.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return 'markup' in content ? content.markup : content.map(renderContent).join('');
}

/** A template tag that escapes every string value, for element content and quoted attributes. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(renderContent)) };
}
