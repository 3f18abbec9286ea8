import type { Patient } from '../../dev/demo/patients';

/** 40 characters, with kanji variants of names. */
export const LONG_NAME =
  '𠮷田 髙左衛門尉景元朝臣邊﨑寿限無寿限無五劫之擦切海砂利水魚之水行末雲来末風来末';

/** Has several pages of results, and the longest and oddest texts that clinics send. */
export const LONG_PATIENT: Patient = {
  name: LONG_NAME,
  institution: '独立行政法人地域医療機能推進機構 東京新宿メディカルセンター 総合内科',
  tests: [
    {
      item: 'ヒト脳性ナトリウム利尿ペプチド前駆体N端フラグメント（NT-proBNP）',
      unit: 'pg/mL',
      refHigh: 125,
      values: '98 120 <50 340 880 1,250 2,400 12,800',
    },
    {
      item: '病理診断',
      values:
        '- - - - - - - 胃前庭部の生検で、軽度の慢性炎症を認める。悪性所見はない。経過観察を勧める。',
    },
    { item: 'HBs抗原', values: '陰性 陰性 陰性 陰性 陰性 陰性 陰性 陰性' },
    ...Array.from({ length: 45 }, (_, index) => ({
      item: `特異的IgE ${index + 1}`,
      unit: 'UA/mL',
      refHigh: 0.34,
      values: `0.1 0.1 0.1 0.1 0.1 0.1 0.2 ${(index % 6) / 10}`,
    })),
  ],
  prescriptions: [
    {
      daysAgo: [19],
      drugName: 'ブデソニド・ホルモテロールフマル酸塩水和物吸入粉末剤60吸入「ニプロ」',
      dose: '1回2吸入 / 1日4吸入 / 全量2キット',
      usage: '1日2回 朝夕 / 吸入後は必ずうがいをすること / 発作時は1吸入を追加してよい',
      days: 30,
    },
  ],
  careWishes: [
    {
      daysAgo: 30,
      topic: '口から食べられなくなったときの栄養の取り方について',
      choice: '胃ろうや鼻からのチューブは使わず、口から食べられる分だけで過ごしたい',
      freeText: '家族には、迷ったときは私が元気だったころの言葉を思い出してほしいです。'.repeat(12),
    },
  ],
  deputyRelation: '長男の妻（連絡がつかないときは、隣町に住む次女）',
};
