import type { Config } from '../config.ts';
import { normalizeEmail } from '../domain/signIn.ts';
import type { Language } from '../languages.ts';
import { parseSender } from '../mailer.ts';
import { html, type Html } from './html.ts';
import { PAGE_TEXT } from './text.ts';

export interface Operator {
  name: string;
  contact: string;
}

/** Whatever is not configured falls back to the sender of the sign-in mail. */
export function getOperator({ operatorName, operatorContact, mailFrom }: Config): Operator {
  const { name, address } = parseSender(mailFrom);
  return { name: operatorName ?? (name || address), contact: operatorContact ?? address };
}

function renderContact(contact: string): Html {
  if (normalizeEmail(contact)) return html`<a href="mailto:${contact}">${contact}</a>`;
  return /^https:\/\/\S+$/.test(contact)
    ? html`<a href="${contact}">${contact}</a>`
    : html`${contact}`;
}

export function renderOperator(operator: Operator, language: Language): Html {
  const text = PAGE_TEXT[language].operator;
  return html`<section class="card">
    <h2>${text.heading}</h2>
    <dl>
      <dt>${text.name}</dt>
      <dd>${operator.name}</dd>
      <dt>${text.contact}</dt>
      <dd>${renderContact(operator.contact)}</dd>
    </dl>
  </section>`;
}
