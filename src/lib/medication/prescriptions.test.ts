import { createMedication } from '../../../test/factories/records';
import { findSameDrug, getDosePerAdministration } from './prescriptions';

it.each([
  ['1回2錠', '2錠'],
  ['１回 ０．５錠', '0.5錠'],
  ['1日3錠', null],
  ['全量14枚', null],
  ['3錠', null],
  [null, null],
])('the dose %s is copied as %s', (dose, expected) => {
  expect(getDosePerAdministration({ dose })).toBe(expected);
});

it.each([
  ['アムロジピン錠 5mg', true],
  ['アムロジピンＯＤ錠２．５ｍｇ「サワイ」', true],
  ['ｱﾑﾛｼﾞﾋﾟﾝ', true],
  ['アムロ', false],
  ['メトホルミン錠 5mg', false],
  ['', false],
])('“%s” is the listed amlodipine: %s', (name, expected) => {
  const listed = createMedication({ name: 'アムロジピン錠5mg' });
  expect(findSameDrug(name, [listed]) === listed).toBe(expected);
});
