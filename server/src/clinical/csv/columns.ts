import type { ClinicalKind } from '../../domain/clinical.ts';

const JAPANESE_HEADERS = {
  clinicalLinkCode: '連携コード',
  patientNumber: '患者番号',
  institution: '医療機関',
  testDate: '検査日',
  item: '検査項目',
  value: '結果値',
  unit: '単位',
  refLow: '基準値下限',
  refHigh: '基準値上限',
  flag: '判定',
  prescribedOn: '処方日',
  drugName: '薬剤名',
  dose: '用量',
  usage: '用法',
  days: '日数',
  recordedOn: '記録日',
  topic: '項目',
  choice: '選択',
  freeText: '自由記述',
  deputyRelation: '代理決定者',
} as const;

export type Column = keyof typeof JAPANESE_HEADERS;

export const PATIENT_COLUMNS: Column[] = ['clinicalLinkCode', 'patientNumber'];

export const COLUMNS_BY_KIND: Record<ClinicalKind, { required: Column[]; optional: Column[] }> = {
  tests: {
    required: ['testDate', 'item', 'value'],
    optional: ['institution', 'unit', 'refLow', 'refHigh', 'flag'],
  },
  prescriptions: {
    required: ['prescribedOn', 'drugName'],
    optional: ['institution', 'dose', 'usage', 'days'],
  },
  'care-wishes': {
    required: ['recordedOn', 'topic', 'choice'],
    optional: ['freeText', 'deputyRelation'],
  },
};

const LOCAL_IDENTITY_PATTERN =
  /^(患者(id|コード|名|氏名)|氏名|カルテ番号|patient(id|name)?|(link)?code)$/;

function normalizeHeader(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_-]/g, '');
}

export function isHeaderOf(column: Column, text: string): boolean {
  const header = normalizeHeader(text);
  return header === column.toLowerCase() || header === JAPANESE_HEADERS[column];
}

/** True for a header such as 氏名, which tells patients apart but cannot look one up. */
export function isLocalIdentityHeader(text: string): boolean {
  return LOCAL_IDENTITY_PATTERN.test(normalizeHeader(text));
}

export function describeColumn(column: Column): string {
  return `${column} (${JAPANESE_HEADERS[column]})`;
}
