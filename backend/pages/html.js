import escapeHtml from 'escape-html';

/** HTML that is inserted into a template without escaping. */
export class Markup {
  constructor(text) {
    this.text = text;
  }
}

function serializeValue(value) {
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return value instanceof Markup ? value.text : escapeHtml(value ?? '');
}

/** A template tag that escapes every value except Markup, and omits null and undefined. */
export function html(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(serializeValue)));
}
