/** Days before today of the visits with a blood test, oldest first: two years, every quarter. */
export const TEST_DAYS_AGO = [656, 565, 474, 383, 292, 201, 110, 19];

export interface Patient {
  name: string;
  institution: string;
  /** `values` has one entry, separated by spaces, for each of `TEST_DAYS_AGO`. */
  tests: { item: string; unit?: string; refLow?: number; refHigh?: number; values: string }[];
  prescriptions: {
    daysAgo: number[];
    institution?: string;
    drugName: string;
    dose: string;
    usage: string;
    days?: number;
  }[];
  careWishes: { daysAgo: number; topic: string; choice: string; freeText?: string }[];
  deputyRelation: string;
}

const ORTHOPEDIC_CLINIC = 'みどり整形外科';
const ORTHOPEDIC_DAYS_AGO = [208, 124, 40];

export const HANA_PATIENT: Patient = {
  name: '山田 花',
  institution: 'さくら内科クリニック',
  tests: [
    {
      item: 'ヘモグロビン',
      unit: 'g/dL',
      refLow: 11.6,
      refHigh: 14.8,
      values: '12.6 12.4 12.5 12.1 11.9 11.8 11.5 11.2',
    },
    {
      item: 'アルブミン',
      unit: 'g/dL',
      refLow: 4.1,
      refHigh: 5.1,
      values: '4.4 4.3 4.4 4.2 4.2 4.1 4.1 3.9',
    },
    { item: 'AST', unit: 'U/L', refLow: 13, refHigh: 30, values: '22 24 21 23 26 22 24 23' },
    {
      item: 'クレアチニン',
      unit: 'mg/dL',
      refLow: 0.46,
      refHigh: 0.79,
      values: '0.66 0.68 0.67 0.71 0.74 0.73 0.78 0.82',
    },
    {
      item: 'eGFR',
      unit: 'mL/min/1.73m2',
      refLow: 60,
      values: '62.1 60.1 61.0 57.2 54.6 55.4 51.5 48.7',
    },
    {
      item: 'カリウム',
      unit: 'mmol/L',
      refLow: 3.6,
      refHigh: 4.8,
      values: '4.1 4.3 4.0 4.2 4.4 4.2 4.3 4.2',
    },
    {
      item: 'HbA1c',
      unit: '%',
      refLow: 4.9,
      refHigh: 6,
      values: '5.7 5.8 5.7 5.9 5.8 5.8 5.9 5.8',
    },
    {
      item: 'LDLコレステロール',
      unit: 'mg/dL',
      refLow: 65,
      refHigh: 163,
      values: '131 126 134 122 128 119 121 116',
    },
    {
      item: 'CRP',
      unit: 'mg/dL',
      refHigh: 0.14,
      values: '<0.05 0.07 <0.05 0.42 0.09 0.06 0.08 <0.05',
    },
    { item: '尿蛋白', values: '(-) (-) (-) (±) (-) (-) (±) (-)' },
  ],
  prescriptions: [
    {
      daysAgo: TEST_DAYS_AGO,
      drugName: 'アムロジピン錠 5mg',
      dose: '1回1錠',
      usage: '1日1回 朝食後',
      days: 91,
    },
    {
      daysAgo: TEST_DAYS_AGO.slice(3),
      drugName: '酸化マグネシウム錠 330mg',
      dose: '1日3錠',
      usage: '1日3回 毎食後',
      days: 91,
    },
    {
      daysAgo: [19],
      drugName: 'クエン酸第一鉄Na錠 50mg',
      dose: '1回1錠',
      usage: '1日1回 夕食後',
      days: 28,
    },
    {
      daysAgo: ORTHOPEDIC_DAYS_AGO,
      institution: ORTHOPEDIC_CLINIC,
      drugName: 'アレンドロン酸錠 35mg',
      dose: '1回1錠',
      usage: '週1回 起床時（月曜日）',
      days: 12,
    },
    {
      daysAgo: ORTHOPEDIC_DAYS_AGO,
      institution: ORTHOPEDIC_CLINIC,
      drugName: 'エルデカルシトールカプセル 0.5μg',
      dose: '1回1カプセル',
      usage: '1日1回 朝食後',
      days: 84,
    },
    {
      daysAgo: [124, 40],
      institution: ORTHOPEDIC_CLINIC,
      drugName: 'アセトアミノフェン錠 200mg',
      dose: '1回2錠',
      usage: '痛いとき 1日3回まで',
    },
  ],
  careWishes: [
    {
      daysAgo: 474,
      topic: '大切にしたいこと',
      choice: '家族と過ごす時間',
      freeText: '庭の花を眺めながら、いつもどおりに暮らしたいです。',
    },
    { daysAgo: 474, topic: '治療の方針', choice: '苦痛を和らげることを優先したい' },
    { daysAgo: 474, topic: '療養したい場所', choice: '病院' },
    { daysAgo: 474, topic: '心肺蘇生', choice: '希望しない' },
    { daysAgo: 474, topic: '人工呼吸器', choice: '希望しない' },
    { daysAgo: 474, topic: '病状の説明', choice: '家族と一緒に聞きたい' },
    {
      daysAgo: 110,
      topic: '療養したい場所',
      choice: '自宅',
      freeText: 'できるだけ家で過ごしたいです。家族の負担が大きくなったら、施設でもかまいません。',
    },
    {
      daysAgo: 110,
      topic: '経管栄養',
      choice: '希望しない',
      freeText: '口から食べられるだけで十分です。',
    },
  ],
  deputyRelation: '長男',
};

/** The patient of the spare link code. It also suits Taro's profile, which starts unlinked. */
export const SPARE_PATIENT: Patient = {
  name: '山田 太郎',
  institution: 'あおば総合病院',
  tests: [
    {
      item: 'HbA1c',
      unit: '%',
      refLow: 4.9,
      refHigh: 6,
      values: '7.2 7.1 6.9 7.0 6.8 6.7 6.6 6.4',
    },
    {
      item: '血糖',
      unit: 'mg/dL',
      refLow: 73,
      refHigh: 109,
      values: '138 133 127 131 124 119 116 107',
    },
    {
      item: 'LDLコレステロール',
      unit: 'mg/dL',
      refLow: 65,
      refHigh: 163,
      values: '168 159 151 154 146 141 138 132',
    },
    {
      item: 'ヘモグロビン',
      unit: 'g/dL',
      refLow: 13.7,
      refHigh: 16.8,
      values: '14.8 14.6 14.9 14.5 14.7 14.4 14.6 14.5',
    },
    { item: 'AST', unit: 'U/L', refLow: 13, refHigh: 30, values: '34 31 29 30 27 26 25 24' },
    {
      item: 'クレアチニン',
      unit: 'mg/dL',
      refLow: 0.65,
      refHigh: 1.07,
      values: '0.86 0.88 0.87 0.90 0.89 0.91 0.90 0.92',
    },
  ],
  prescriptions: [
    {
      daysAgo: TEST_DAYS_AGO,
      drugName: 'メトホルミン錠 250mg',
      dose: '1回1錠',
      usage: '1日2回 朝夕食後',
      days: 91,
    },
    {
      daysAgo: [201, 110],
      drugName: 'アムロジピン錠 2.5mg',
      dose: '1回1錠',
      usage: '1日1回 朝食後',
      days: 91,
    },
    {
      daysAgo: [19],
      drugName: 'アムロジピン錠 2.5mg',
      dose: '1回2錠',
      usage: '1日1回 朝食後',
      days: 91,
    },
    {
      daysAgo: [52],
      drugName: 'カルボシステイン錠 500mg',
      dose: '1日3錠',
      usage: '1日3回 毎食後',
      days: 7,
    },
  ],
  careWishes: [
    {
      daysAgo: 201,
      topic: '大切にしたいこと',
      choice: '自分のことは自分でする',
      freeText: '毎朝の散歩を、できるだけ長く続けたいです。',
    },
    { daysAgo: 201, topic: '治療の方針', choice: '回復の見込みがあれば治療を受けたい' },
    { daysAgo: 201, topic: '療養したい場所', choice: '自宅' },
    { daysAgo: 201, topic: '病状の説明', choice: 'すべて知りたい' },
  ],
  deputyRelation: '妻',
};
