import express, { Router, type Request, type Response } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { LANGUAGES, type Language } from '../languages.ts';
import { deletionFormSchema, submitDeletionForm } from './deletionFlow.ts';
import { renderDeletionPage } from './deletionPage.ts';
import type { Html } from './html.ts';
import { getOperator } from './operator.ts';
import { renderPrivacyPage } from './privacyPage.ts';

function findLanguage(value: unknown): Language | undefined {
  return LANGUAGES.find((language) => language === value);
}

/** A browser that accepts neither language gets English. */
function getLanguage(request: Request): Language {
  return (
    findLanguage(request.query.language) ??
    findLanguage(request.acceptsLanguages(...LANGUAGES)) ??
    'en'
  );
}

function sendPage(response: Response, page: Html): void {
  response.set('Cache-Control', 'no-store').type('html').send(page.markup);
}

/** The public web pages. They use no script, cookie or session. */
export function createPageRouter(dependencies: Dependencies): Router {
  const operator = getOperator(dependencies.config);
  // Strict, because the pages' relative links would break below a trailing slash.
  const router = Router({ strict: true });

  router.get('/privacy', (request, response) => {
    sendPage(response, renderPrivacyPage(getLanguage(request), operator));
  });

  router.get('/account-deletion', (request, response) => {
    const page = renderDeletionPage({ step: 'email', email: '' }, getLanguage(request), operator);
    sendPage(response, page);
  });

  router.post('/account-deletion', express.urlencoded(), async (request, response) => {
    const language = getLanguage(request);
    const form = deletionFormSchema.parse(request.body ?? {});
    const ipAddress = request.ip ?? '';
    const state = await submitDeletionForm(dependencies, form, { language, ipAddress });
    response.status(state.error?.status ?? 200);
    sendPage(response, renderDeletionPage(state, language, operator));
  });

  return router;
}
