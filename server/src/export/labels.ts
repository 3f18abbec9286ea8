import type {
  CheckBand,
  CheckKind,
  DoseStatus,
  MealType,
  PointReason,
  Relation,
  Sex,
  VitalSource,
  VitalType,
} from '../domain/records.ts';
import type { Language } from '../languages.ts';

/** ASCII in both languages, because older Japanese Windows garbles UTF-8 names in a ZIP file. */
export const CSV_FILE_NAMES = [
  'profile',
  'vitals',
  'medications',
  'doses',
  'meals',
  'checks',
  'points',
] as const;

export type CsvFileName = (typeof CSV_FILE_NAMES)[number];

export interface Labels {
  /** In the order of the cells in csvFiles.ts. */
  headers: Record<CsvFileName, string[]>;
  vitalTypes: Record<VitalType, string>;
  /** Replaces the stored unit where the language writes it differently. */
  vitalUnits: Partial<Record<VitalType, string>>;
  vitalSources: Record<VitalSource, string>;
  doseStatuses: Record<DoseStatus, string>;
  mealTypes: Record<MealType, string>;
  checkKinds: Record<CheckKind, string>;
  checkBands: Record<CheckBand, string>;
  pointReasons: Record<PointReason, string>;
  relations: Record<Relation, string>;
  sexes: Record<Sex, string>;
  /** Monday first. */
  weekdays: string[];
  everyDay: string;
  asNeeded: string;
  questionPrefix: string;
}

const JAPANESE_LABELS: Labels = {
  headers: {
    profile: ['名前', '生年月日', '性別', '続柄'],
    vitals: [
      '日付',
      '時刻',
      '時差',
      '種類',
      '値（血圧は上）',
      '下の血圧',
      '単位',
      '記録の方法',
      'メモ',
    ],
    medications: ['お薬の名前', '1回の量', '飲む時間', '飲む日', '開始日', '終了日'],
    doses: ['日付', '時刻', '時差', 'お薬の名前', '1回の量', '結果', '記録した日', '記録した時刻'],
    meals: ['日付', '時刻', '時差', '食事', '内容', '水分（ml）'],
    checks: [
      '日付',
      '時刻',
      '時差',
      'チェック',
      '気になる項目の数',
      '質問の数',
      '結果',
      '気になる項目',
      '回答（何番目の選択肢か）',
    ],
    points: ['日付', '内容', 'ポイント'],
  },
  vitalTypes: {
    steps: '歩数',
    glucose: '血糖値',
    respRate: '呼吸数',
    bpSys_bpDia: '血圧',
    spo2: '血中酸素',
    heartRate: '脈拍',
    water: '水分',
    bodyTemp: '体温',
    weight: '体重',
  },
  vitalUnits: { steps: '歩', respRate: '回/分', heartRate: '回/分', bodyTemp: '℃' },
  vitalSources: { manual: '手入力', healthStore: 'スマホの健康データ' },
  doseStatuses: { pending: '未記録', taken: '飲んだ', skipped: '飲まなかった' },
  mealTypes: { breakfast: '朝食', lunch: '昼食', dinner: '夕食', snack: '間食' },
  checkKinds: {
    frailty: 'フレイルチェック',
    basicChecklist: '基本チェックリスト',
    lateElderly: '後期高齢者の質問票',
  },
  checkBands: { robust: '健常', prefrail: 'プレフレイル', frail: 'フレイル' },
  pointReasons: {
    steps5000: '5,000歩を達成',
    steps8000: '8,000歩を達成',
    bpMeasured: '血圧を記録',
    medAllTaken: 'お薬をすべて飲んだ',
    checkDone: 'チェックを実施',
    mealLogged: '食事を記録',
  },
  relations: { self: '本人', spouse: '配偶者', parent: '親', child: '子', other: 'その他' },
  sexes: { m: '男性', f: '女性', other: 'その他', unset: '未設定' },
  weekdays: ['月', '火', '水', '木', '金', '土', '日'],
  everyDay: '毎日',
  asNeeded: '必要なとき',
  questionPrefix: '問',
};

const ENGLISH_LABELS: Labels = {
  headers: {
    profile: ['Name', 'Birth date', 'Sex', 'Relation'],
    vitals: [
      'Date',
      'Time',
      'Time zone',
      'Type',
      'Value (or systolic)',
      'Diastolic',
      'Unit',
      'Source',
      'Note',
    ],
    medications: ['Medication', 'Dose', 'Times', 'Days', 'Start date', 'End date'],
    doses: [
      'Date',
      'Time',
      'Time zone',
      'Medication',
      'Dose',
      'Status',
      'Date logged',
      'Time logged',
    ],
    meals: ['Date', 'Time', 'Time zone', 'Meal', 'Description', 'Water (ml)'],
    checks: [
      'Date',
      'Time',
      'Time zone',
      'Check',
      'Score',
      'Questions',
      'Result',
      'Risk answers',
      'Answers (option numbers)',
    ],
    points: ['Date', 'Reason', 'Points'],
  },
  vitalTypes: {
    steps: 'Steps',
    glucose: 'Blood glucose',
    respRate: 'Respiratory rate',
    bpSys_bpDia: 'Blood pressure',
    spo2: 'Oxygen saturation',
    heartRate: 'Heart rate',
    water: 'Water intake',
    bodyTemp: 'Body temperature',
    weight: 'Weight',
  },
  vitalUnits: {},
  vitalSources: { manual: 'Entered by hand', healthStore: 'Phone health data' },
  doseStatuses: { pending: 'Not recorded', taken: 'Taken', skipped: 'Skipped' },
  mealTypes: { breakfast: 'Breakfast', lunch: 'Lunch', dinner: 'Dinner', snack: 'Snack' },
  checkKinds: {
    frailty: 'Frailty check',
    basicChecklist: 'Basic checklist',
    lateElderly: 'Late-elderly questionnaire',
  },
  checkBands: { robust: 'Robust', prefrail: 'Prefrail', frail: 'Frail' },
  pointReasons: {
    steps5000: 'Walked 5,000 steps',
    steps8000: 'Walked 8,000 steps',
    bpMeasured: 'Measured blood pressure',
    medAllTaken: 'Took all doses',
    checkDone: 'Completed a check',
    mealLogged: 'Logged a meal',
  },
  relations: { self: 'Self', spouse: 'Spouse', parent: 'Parent', child: 'Child', other: 'Other' },
  sexes: { m: 'Male', f: 'Female', other: 'Other', unset: 'Not set' },
  weekdays: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
  everyDay: 'Every day',
  asNeeded: 'As needed',
  questionPrefix: 'Q',
};

export const LABELS: Record<Language, Labels> = { ja: JAPANESE_LABELS, en: ENGLISH_LABELS };
