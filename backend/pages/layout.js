import { readFileSync } from 'node:fs';
import accountDeletion from '@majung/common/content/legal/accountDeletion.js';
import { LEGAL_DOCUMENT_BY_ID } from '@majung/common/content/legal/index.js';
import memoize from 'lodash-es/memoize.js';
import { html, Markup } from './html.js';
import { MESSAGES_BY_LANGUAGE } from './messages.js';

export const DELETION_PATH = '/account-deletion';

const readPageFile = (path, encoding) => readFileSync(new URL(path, import.meta.url), encoding);
const getImageUri = memoize(
  (name) => `data:image/webp;base64,${readPageFile(`images/${name}.webp`, 'base64')}`,
);

const STYLE_ELEMENT = new Markup(`<style>${readPageFile('styles.css', 'utf8')}</style>`);
const FOOTER_LINKS = [
  ...[...LEGAL_DOCUMENT_BY_ID].map(([id, { title }]) => ({ path: `/legal/${id}`, title })),
  { path: DELETION_PATH, title: accountDeletion.title },
];

export function renderSections(sections, language) {
  return sections.map(
    ({ heading, points }) =>
      html`<section class="card">
        <h2>${heading[language]}</h2>
        <ul>
          ${points.map((point) => html`<li>${point[language]}</li>`)}
        </ul>
      </section>`,
  );
}

function renderFooter({ language, supportEmail }) {
  const { support } = MESSAGES_BY_LANGUAGE[language];
  const links = FOOTER_LINKS.map(
    ({ path, title }) => html`<a href="${path}?lang=${language}">${title[language]}</a>`,
  );
  return html`<footer>
    <nav>${links}</nav>
    ${supportEmail && html`<p>${support}: <a href="mailto:${supportEmail}">${supportEmail}</a></p>`}
    <small>Fluent Emoji © Microsoft Corporation (MIT) · Pretendard © Kil Hyung-jin (OFL)</small>
  </footer>`;
}

/** `options` is `{ language, supportEmail }`. The link to the other language opens `path`. */
export function renderLayout(options, { path, title, headline, summary, illustration, content }) {
  const { language } = options;
  const otherLanguage = language === 'ko' ? 'en' : 'ko';
  const { languageName } = MESSAGES_BY_LANGUAGE[otherLanguage];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${MESSAGES_BY_LANGUAGE[language].appName}</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>
          <div class="row">
            <span class="wordmark"><img src="${getImageUri('logo')}" alt="" />majung</span>
            <a class="language" lang="${otherLanguage}" href="${path}?lang=${otherLanguage}">
              ${languageName}
            </a>
          </div>
          <div class="row">
            <div>
              <strong>${title}</strong>
              <h1>${headline}</h1>
              <p>${summary}</p>
            </div>
            <img class="illustration" src="${getImageUri(illustration)}" alt="" />
          </div>
        </header>
        <main>${content}</main>
        ${renderFooter(options)}
      </body>
    </html>`;
}
