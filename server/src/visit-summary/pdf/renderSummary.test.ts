import { beforeAll, describe, expect, test } from 'vitest';
import {
  createRow,
  createSummary,
  createTableSection,
} from '../../../test/visitSummaryFactories.ts';
import { readPageTexts } from '../../../test/pdfText.ts';
import { renderSummary } from './renderSummary.ts';

const LONG_NAME = '𠮷髙﨑邊'.repeat(10);

async function renderPages(overrides) {
  return readPageTexts(await renderSummary(createSummary(overrides)));
}

function renderRows(...rows) {
  return renderPages({ sections: [createTableSection(rows)] });
}

describe('a table of several pages', () => {
  const rowTexts = Array.from({ length: 80 }, (_, index) => `row-${index}`);
  let pages;
  beforeAll(async () => {
    const sections = [createTableSection(rowTexts.map((text) => createRow(text)))];
    pages = await renderPages({ personName: LONG_NAME, sections });
  });

  test('has each row once, in order', () => {
    expect(pages.join('\n').match(/row-\d+/g)).toEqual(rowTexts);
  });

  test('numbers the pages', () => {
    expect(pages.map((page) => page.match(/\d \/ \d/)[0])).toEqual(['1 / 3', '2 / 3', '3 / 3']);
  });

  test('has the whole name on every page', () => {
    expect(pages.filter((page) => !page.replace(/\s/g, '').includes(LONG_NAME))).toEqual([]);
  });

  test('repeats the heading and the table header', () => {
    expect(pages.filter((page) => !/Results\s+Item/.test(page))).toEqual([]);
  });
});

test('continues a long note on the next page', async () => {
  const pages = await renderRows(createRow('Wish', '家'.repeat(5_000)));
  expect(pages.join('').match(/家/g)).toHaveLength(5_000);
});

test('prints PDF and HTML syntax as text', async () => {
  const text = String.raw`) Tj <b>&amp; \051`;
  expect(await renderRows(createRow(text))).toEqual([expect.stringContaining(text)]);
});

test('adds no pages for line breaks', async () => {
  expect(await renderRows(createRow('Wish', 'a\n'.repeat(500)))).toHaveLength(1);
});

test('draws a chart with one point and an empty series', async () => {
  const chart = {
    description: '',
    xLabels: ['6/15'],
    yTicks: [80, 140],
    series: [
      { label: 'Systolic', points: [{ x: 1, y: 128 }] },
      { label: 'Diastolic', points: [] },
    ],
    reference: { label: 'Threshold', values: [135] },
  };
  const pages = await renderPages({
    sections: [{ ...createTableSection([]), chart, table: null }],
  });
  expect(pages).toEqual([expect.stringMatching(/Systolic\s+Diastolic\s+Threshold/)]);
});
