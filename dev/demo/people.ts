import type { Person } from './person';

export const TARO: Person = {
  profile: { name: '太郎', sex: 'm', relation: 'self' },
  age: 70,
  randomSeed: 70,
  trends: {
    steps: { start: 5_200, end: 7_800, spread: 3_400 },
    systolic: { start: 144, end: 127, spread: 9 },
    diastolic: { start: 88, end: 78, spread: 6 },
    pulse: { start: 71, end: 66, spread: 7 },
    weight: { start: 68.4, end: 66.2, spread: 0.4 },
    glucose: { start: 118, end: 106, spread: 12 },
  },
  medications: [
    {
      name: 'アムロジピン錠 2.5mg',
      doseText: '2錠',
      times: ['08:00'],
      previousDose: { doseText: '1錠', untilDaysAgo: 19 },
    },
    { name: 'メトホルミン錠 250mg', doseText: '1錠', times: ['08:00', '19:00'] },
    {
      name: 'カルボシステイン錠 500mg',
      doseText: '1錠',
      times: ['08:00', '12:00', '19:00'],
      startDaysAgo: 52,
      endDaysAgo: 46,
    },
  ],
  missedDoseRate: 0.05,
  menus: {
    breakfast: [
      'ごはん、みそ汁、焼き鮭',
      'トースト、目玉焼き、コーヒー',
      '納豆ごはん、わかめのみそ汁',
    ],
    lunch: [
      'ざるそば、冷ややっこ',
      '親子丼、ほうれん草のおひたし',
      '野菜炒め定食',
      'おにぎり、豚汁',
    ],
    dinner: [
      'さばのみそ煮、ひじき、ごはん',
      '肉じゃが、サラダ、ごはん',
      '寄せ鍋',
      '刺身、筑前煮、ごはん',
    ],
    snack: ['バナナ', 'ヨーグルト', 'せんべい、緑茶'],
  },
  checks: [
    { kind: 'frailty', daysAgo: 130, riskItems: [1, 5, 6] },
    { kind: 'frailty', daysAgo: 44, riskItems: [1, 5] },
    { kind: 'basicChecklist', daysAgo: 58, riskItems: [6, 15] },
  ],
};

export const HANA: Person = {
  profile: { name: '花', sex: 'f', relation: 'parent' },
  age: 92,
  randomSeed: 92,
  trends: {
    steps: { start: 3_300, end: 2_600, spread: 1_900 },
    systolic: { start: 136, end: 139, spread: 11 },
    diastolic: { start: 73, end: 74, spread: 7 },
    pulse: { start: 73, end: 75, spread: 7 },
    weight: { start: 45.6, end: 44.3, spread: 0.3 },
    glucose: { start: 98, end: 101, spread: 10 },
  },
  medications: [
    { name: 'アムロジピン錠 5mg', doseText: '1錠', times: ['08:00'] },
    { name: 'エルデカルシトールカプセル 0.5μg', doseText: '1カプセル', times: ['08:00'] },
    { name: '酸化マグネシウム錠 330mg', doseText: '1錠', times: ['08:00', '12:00', '19:00'] },
    { name: 'アレンドロン酸錠 35mg', doseText: '1錠', times: ['06:30'], weekdays: [1] },
    { name: 'アセトアミノフェン錠 200mg', doseText: '2錠', times: [] },
  ],
  missedDoseRate: 0.09,
  menus: {
    breakfast: ['おかゆ、梅干し、卵焼き', 'パン、牛乳、バナナ', 'ごはん、豆腐のみそ汁'],
    lunch: ['煮込みうどん', '卵雑炊、かぼちゃの煮物', 'いなりずし、お吸い物'],
    dinner: ['かれいの煮付け、ごはん', '湯豆腐、白あえ、ごはん', '茶碗蒸し、大根の煮物、ごはん'],
    snack: ['水ようかん', 'プリン', 'カステラ、ほうじ茶'],
  },
  checks: [
    { kind: 'basicChecklist', daysAgo: 362, riskItems: [1, 6, 10] },
    { kind: 'basicChecklist', daysAgo: 281, riskItems: [1, 6, 10, 13] },
    { kind: 'basicChecklist', daysAgo: 198, riskItems: [1, 6, 10, 13] },
    { kind: 'basicChecklist', daysAgo: 117, riskItems: [1, 6, 7, 10, 13] },
    { kind: 'basicChecklist', daysAgo: 36, riskItems: [1, 6, 7, 10, 13, 14, 17] },
    { kind: 'frailty', daysAgo: 340, riskItems: [3, 5, 6, 7, 8] },
    { kind: 'frailty', daysAgo: 245, riskItems: [3, 5, 6, 7] },
    { kind: 'frailty', daysAgo: 150, riskItems: [3, 5, 6, 7, 8] },
    { kind: 'frailty', daysAgo: 50, riskItems: [3, 4, 5, 7, 8] },
    { kind: 'lateElderly', daysAgo: 320, riskItems: [4, 7, 9, 13] },
    { kind: 'lateElderly', daysAgo: 190, riskItems: [4, 7, 9] },
    { kind: 'lateElderly', daysAgo: 65, riskItems: [4, 7] },
  ],
};
