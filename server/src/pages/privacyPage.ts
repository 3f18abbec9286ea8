import { PRIVACY_POLICY, type PolicySection } from '../domain/privacyPolicy.ts';
import type { Language } from '../languages.ts';
import { html, type Html } from './html.ts';
import { renderLayout } from './layout.ts';
import { renderOperator, type Operator } from './operator.ts';

function renderSection({ heading, paragraphs }: PolicySection): Html {
  return html`<section class="card">
    <h2>${heading}</h2>
    ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
  </section>`;
}

export function renderPrivacyPage(language: Language, operator: Operator): Html {
  const { title, introduction, sections, revision } = PRIVACY_POLICY[language];
  const content = html`<div class="card">
      <h1>${title}</h1>
      <p>${introduction}</p>
      <p class="muted">${revision}</p>
    </div>
    ${sections.map(renderSection)} ${renderOperator(operator, language)}`;
  return renderLayout('privacy', language, content);
}
