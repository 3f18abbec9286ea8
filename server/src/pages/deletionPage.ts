import type { Language } from '../languages.ts';
import type { DeletionError, DeletionState } from './deletionFlow.ts';
import { html, type Html } from './html.ts';
import { NOT_FOUND_ICON, SUCCESS_ICON } from './icons.ts';
import { getPageUrl, renderLayout } from './layout.ts';
import { renderOperator, type Operator } from './operator.ts';
import { PAGE_TEXT } from './text.ts';

function renderError({ error }: DeletionState, field: DeletionError['field']): Html | false {
  const className = field === 'form' ? 'error alert' : 'error';
  return (
    error?.field === field &&
    html`<p id="${field}-error" class="${className}" role="alert">${error.message}</p>`
  );
}

/** The attributes that tie an input to its hint and error, and move the focus to a faulty one. */
function renderValidity({ error }: DeletionState, field: DeletionError['field']): Html {
  return error?.field === field
    ? html`aria-invalid="true" aria-describedby="${field}-error" autofocus`
    : html`aria-describedby="${field}-hint"`;
}

function renderList(items: string[]): Html {
  return html`<ul>
    ${items.map((item) => html`<li>${item}</li>`)}
  </ul>`;
}

function renderEmailStep(state: DeletionState, language: Language): Html {
  const text = PAGE_TEXT[language].deletion;
  return html`<div class="card">
      <p class="step">${text.formatStep(1)}</p>
      <h1>${text.title}</h1>
      <p>${text.introduction}</p>
      <form method="post" action="${getPageUrl('account-deletion', language)}" novalidate>
        ${renderError(state, 'form')}
        <div class="field">
          <label for="email">${text.emailLabel}</label>
          <input
            id="email"
            name="email"
            type="email"
            autocomplete="email"
            value="${state.email}"
            required
            ${renderValidity(state, 'email')}
          />
          ${renderError(state, 'email')}
          <p id="email-hint" class="muted">${text.emailHint}</p>
        </div>
        <input type="hidden" name="action" value="send" />
        <button>${text.sendCode}</button>
      </form>
    </div>
    <section class="card">
      <h2>${text.erasedHeading}</h2>
      ${renderList(text.erasedItems)}
      <p class="muted">${text.exportHint}</p>
    </section>
    <section class="card">
      <h2>${text.keptHeading}</h2>
      ${renderList(text.keptItems)}
    </section>`;
}

function renderCodeStep(state: DeletionState, language: Language): Html {
  const text = PAGE_TEXT[language].deletion;
  const pageUrl = getPageUrl('account-deletion', language);
  return html`<div class="card">
      <p class="step">${text.formatStep(2)}</p>
      <h1>${text.codeHeading}</h1>
      <p>${text.codeSent}<br /><strong>${state.email}</strong></p>
      <form method="post" action="${pageUrl}" novalidate>
        ${renderError(state, 'form')}
        <div class="field">
          <label for="code">${text.codeLabel}</label>
          <input
            id="code"
            name="code"
            inputmode="numeric"
            autocomplete="one-time-code"
            value="${state.code}"
            required
            ${renderValidity(state, 'code')}
          />
          ${renderError(state, 'code')}
          <p id="code-hint" class="muted">${text.codeHint}</p>
        </div>
        <label class="confirmation">
          <input
            type="checkbox"
            name="confirmation"
            value="yes"
            required
            ${state.isConfirmed && html`checked`}
          />
          ${text.confirmation}
        </label>
        ${renderError(state, 'confirmation')}
        <input type="hidden" name="email" value="${state.email}" />
        <input type="hidden" name="action" value="delete" />
        <button class="danger">${text.deleteAccount}</button>
      </form>
    </div>
    <section class="card">
      <h2>${text.helpHeading}</h2>
      <p>${text.help}</p>
      <form method="post" action="${pageUrl}">
        <input type="hidden" name="email" value="${state.email}" />
        <input type="hidden" name="action" value="resend" />
        <button class="secondary">${text.resendCode}</button>
      </form>
      <a class="link" href="${pageUrl}">${text.restart}</a>
    </section>`;
}

function renderDeletedStep(_state: DeletionState, language: Language): Html {
  const text = PAGE_TEXT[language].deletion;
  return html`<div class="card outcome">
    ${SUCCESS_ICON}
    <h1>${text.deletedHeading}</h1>
    <p>${text.deleted}</p>
  </div>`;
}

function renderNotFoundStep(state: DeletionState, language: Language): Html {
  const text = PAGE_TEXT[language].deletion;
  return html`<div class="card outcome">
    ${NOT_FOUND_ICON}
    <h1>${text.notFoundHeading}</h1>
    <p><strong>${state.email}</strong></p>
    <p>${text.notFound}</p>
    <a class="link" href="${getPageUrl('account-deletion', language)}">${text.restart}</a>
  </div>`;
}

const STEP_RENDERERS = {
  email: renderEmailStep,
  code: renderCodeStep,
  deleted: renderDeletedStep,
  notFound: renderNotFoundStep,
};

export function renderDeletionPage(
  state: DeletionState,
  language: Language,
  operator: Operator,
): Html {
  const step = STEP_RENDERERS[state.step](state, language);
  return renderLayout(
    'account-deletion',
    language,
    html`${step} ${renderOperator(operator, language)}`,
  );
}
