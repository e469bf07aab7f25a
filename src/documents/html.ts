/** Markup that is inserted as it is. Never construct it from a user's text. */
export class TrustedHtml {
  constructor(readonly markup: string) {}
}

type HtmlValue = TrustedHtml | string | number | false | null | undefined | HtmlValue[];

/** A template tag that escapes every value except TrustedHtml, and omits false, null and undefined. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): TrustedHtml {
  return new TrustedHtml(
    strings.map((markup, index) => markup + renderValue(values[index])).join(''),
  );
}

function renderValue(value: HtmlValue): string {
  if (value instanceof TrustedHtml) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
