import accountDeletion from '@majung/common/content/legal/accountDeletion.js';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@majung/common/schemas/accountSchemas.js';
import { html } from './html.js';
import { DELETION_PATH, renderLayout, renderSections } from './layout.js';
import { MESSAGES_BY_LANGUAGE } from './messages.js';

function describeError({ errors }, { code, details }) {
  return errors[details?.issues?.[0].reason] ?? errors[code] ?? errors.UNEXPECTED;
}

/** A field with `errorText` takes the focus, which also scrolls it into view. */
function renderField({ name, label, value, hint, errorText, inputMode, autocomplete }) {
  return html`<label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      value="${value}"
      inputmode="${inputMode}"
      autocomplete="${autocomplete}"
      autocapitalize="none"
      maxlength="254"
      required
      aria-describedby="hint"
      ${errorText && html`aria-invalid="true" autofocus`}
    />
    <p id="hint">${errorText ?? hint}</p>`;
}

function renderStep(options, step) {
  const title = accountDeletion.title[options.language];
  return renderLayout(options, { ...step, path: DELETION_PATH, title });
}

export function renderIdentifierPage(options, { identifier, error } = {}) {
  const { language } = options;
  const messages = MESSAGES_BY_LANGUAGE[language];
  const field = renderField({
    name: 'identifier',
    label: messages.identifierLabel,
    value: identifier,
    hint: messages.identifierHint,
    errorText: error && describeError(messages, error),
    inputMode: 'email',
    autocomplete: 'username',
  });
  return renderStep(options, {
    headline: accountDeletion.headline[language],
    summary: accountDeletion.summary[language],
    illustration: accountDeletion.illustration,
    content: html`<p class="warning">${messages.refundWarning}</p>
      ${renderSections(accountDeletion.sections, language)}
      <form class="card" method="post" action="${DELETION_PATH}?lang=${language}">
        <h2>${messages.formHeading}</h2>
        ${field}
        <button>${messages.sendCode}</button>
      </form>`,
  });
}

export function renderCodePage(options, { identifier, error }) {
  const { language } = options;
  const messages = MESSAGES_BY_LANGUAGE[language];
  const field = renderField({
    name: 'code',
    label: messages.codeLabel,
    hint: messages.codeHint,
    errorText: error && describeError(messages, error),
    inputMode: 'numeric',
    autocomplete: 'one-time-code',
  });
  const confirmationUrl = `${DELETION_PATH}/confirmation?lang=${language}`;
  return renderStep(options, {
    headline: messages.codeHeadline,
    summary: messages.describeCode(identifier, SIGN_IN_CODE_LIFETIME_MINUTES),
    illustration: 'envelope',
    content: html`<form class="card" method="post" action="${confirmationUrl}">
      <input type="hidden" name="identifier" value="${identifier}" />
      ${field}
      <button class="danger">${messages.confirm}</button>
      <button class="secondary" formaction="${DELETION_PATH}?lang=${language}" formnovalidate>
        ${messages.resend}
      </button>
    </form>`,
  });
}

export function renderCompletionPage(options) {
  const messages = MESSAGES_BY_LANGUAGE[options.language];
  return renderStep(options, {
    headline: messages.completionHeadline,
    summary: messages.completionSummary,
    illustration: 'check-mark-button',
    content: html`<p class="card">${messages.deviceNote}</p>`,
  });
}
