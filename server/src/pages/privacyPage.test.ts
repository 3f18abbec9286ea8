import { expect, test } from 'vitest';
import { useTestServer } from '../../test/testServer.ts';
import { PRIVACY_POLICY } from '../domain/privacyPolicy.ts';
import { getOperator } from './operator.ts';

const server = useTestServer({ OPERATOR_NAME: 'A&B <City>', OPERATOR_CONTACT: 'help@example.com' });

test.each(['ja', 'en'])('shows every paragraph of the policy in %s', async (language) => {
  const { text } = await server.get('/privacy', { language });
  const paragraphs = PRIVACY_POLICY[language].sections.flatMap((section) => section.paragraphs);
  expect(paragraphs.filter((paragraph) => !text.includes(paragraph))).toEqual([]);
});

test.each([
  ['ja-JP,en;q=0.5', 'ja'],
  ['en-US,ja;q=0.5', 'en'],
  ['fr', 'en'],
  ['*', 'ja'],
])('answers Accept-Language %s in %s', async (header, language) => {
  const { text } = await server.get('/privacy').set('Accept-Language', header);
  expect(text).toContain(`<html lang="${language}">`);
});

test("escapes the operator's name", async () => {
  expect((await server.get('/privacy')).text).toContain('A&#38;B &#60;City&#62;');
});

test("links the operator's email address", async () => {
  expect((await server.get('/privacy')).text).toContain('href="mailto:help@example.com"');
});

test('names the mail sender when no operator is configured', () => {
  const config = { operatorName: null, operatorContact: null, mailFrom: '緑市 <a@example.com>' };
  expect(getOperator(config)).toEqual({ name: '緑市', contact: 'a@example.com' });
});
