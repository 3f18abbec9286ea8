import { PRIVACY_POLICY } from '../domain/privacyPolicy.ts';
import type { Language } from '../languages.ts';
import { html, type Html } from './html.ts';
import { LOGO_ICON } from './icons.ts';
import { STYLE_ELEMENT } from './styles.ts';
import { PAGE_TEXT } from './text.ts';

type PageName = 'privacy' | 'account-deletion';

/** Relative, so that the pages also work behind a proxy that adds a path prefix. */
export function getPageUrl(page: PageName, language: Language): string {
  return `${page}?language=${language}`;
}

function getTitle(page: PageName, language: Language): string {
  return page === 'privacy' ? PRIVACY_POLICY[language].title : PAGE_TEXT[language].deletion.title;
}

export function renderLayout(page: PageName, language: Language, content: Html): Html {
  const { appName } = PAGE_TEXT[language];
  const otherLanguage = language === 'ja' ? 'en' : 'ja';
  const otherPage = page === 'privacy' ? 'account-deletion' : 'privacy';
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${getTitle(page, language)} | ${appName}</title>
        <link rel="icon" href="data:," />
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>
          <p class="brand"><span class="logo">${LOGO_ICON}</span>${appName}</p>
          <a class="pill" lang="${otherLanguage}" href="${getPageUrl(page, otherLanguage)}">
            ${PAGE_TEXT[otherLanguage].languageName}
          </a>
        </header>
        <main>${content}</main>
        <footer>
          <a class="pill" href="${getPageUrl(otherPage, language)}"
            >${getTitle(otherPage, language)}</a
          >
        </footer>
      </body>
    </html>`;
}
