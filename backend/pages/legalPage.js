import { html } from './html.js';
import { renderLayout, renderSections } from './layout.js';
import { MESSAGES_BY_LANGUAGE } from './messages.js';

export function renderLegalPage(options, id, legalDocument) {
  const { language } = options;
  const { title, headline, summary, illustration, effectiveDate, sections } = legalDocument;
  const dateText = new Date(effectiveDate).toLocaleDateString(language, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  return renderLayout(options, {
    path: `/legal/${id}`,
    title: title[language],
    headline: headline[language],
    summary: summary[language],
    illustration,
    content: [
      html`<p class="tag">${MESSAGES_BY_LANGUAGE[language].describeEffectiveDate(dateText)}</p>`,
      renderSections(sections, language),
    ],
  });
}
