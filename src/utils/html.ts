/** Markup whose text has been escaped. */
export class SafeHtml {
  readonly markup: string;

  constructor(markup: string) {
    this.markup = markup;
  }
}

type HtmlValue = string | number | null | undefined | false | SafeHtml | SafeHtml[];

function renderValue(value: HtmlValue): string {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (value instanceof SafeHtml) {
    return value.markup;
  }
  const text = value === false ? '' : String(value ?? '');
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every value except nested templates. It omits null and false. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return new SafeHtml(strings.map((text, index) => text + renderValue(values[index])).join(''));
}
