import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../domain/signIn.ts';
import type { Language } from '../languages.ts';

const JAPANESE_TEXT = {
  appName: 'あゆみ',
  languageName: '日本語',
  operator: { heading: '運営者', name: '名称', contact: '連絡先' },
  deletion: {
    title: 'アカウントの削除',
    introduction: 'アプリが手元になくても、このページから「あゆみ」のアカウントを削除できます。',
    formatStep: (step: number): string => `手順 ${step} / 2`,
    emailLabel: 'あゆみに登録したメールアドレス',
    emailHint:
      'ご本人の確認のため、6けたの確認番号をお送りします。この時点では、まだ削除されません。',
    sendCode: '確認番号を送る',
    erasedHeading: '削除されるもの',
    erasedItems: [
      'メールアドレスとプロフィール（ご家族の分を含みます）',
      '測定値、お薬、食事、チェックの記録',
      'ポイント',
    ],
    exportHint: '記録を残したい方は、先にアプリの「設定」から書き出してください。',
    keptHeading: '削除されないもの',
    keptItems: [
      '医療ネットワークが持つ検査結果などと、その閲覧の記録',
      'スマートフォンのヘルスケアやヘルスコネクトにあるデータ',
      '障害に備えたバックアップ（保存期間が終わるまで）',
      'スマートフォンの記録を消すための符号（2年間。メールアドレスや記録は含みません）',
    ],
    codeHeading: 'メールをご確認ください',
    codeSent: '次のアドレスに確認番号をお送りしました。',
    codeLabel: '6けたの確認番号',
    codeHint: `番号は${SIGN_IN_CODE_LIFETIME_MINUTES}分間使えます。`,
    confirmation: '家族の分を含むすべての記録が消え、元に戻せないことを確認しました',
    deleteAccount: 'アカウントを削除する',
    helpHeading: 'メールが届かないとき',
    help: '迷惑メールフォルダと、迷惑メールの設定をご確認ください。',
    resendCode: '番号を送り直す',
    restart: '別のメールアドレスを使う',
    deletedHeading: 'アカウントを削除しました',
    deleted:
      'すべての記録をサーバーから消去しました。スマートフォンに残っている記録は、通信できる状態でアプリを開くか、アプリを削除すると消えます。ご利用ありがとうございました。',
    notFoundHeading: 'アカウントが見つかりません',
    notFound:
      'このメールアドレスのアカウントはありません。すでに削除されたか、別のアドレスで登録されています。',
    errors: {
      invalidEmail: 'メールアドレスをご確認ください。',
      invalidCode: '番号が違うか、有効期限が切れています。いちばん新しいメールをご確認ください。',
      unconfirmed: '削除するには、上の確認に印をつけてください。',
      unavailable: 'ただいまご利用いただけません。しばらく待ってからお試しください。',
      formatRateLimit: (minutes: number): string =>
        `回数の上限に達しました。${minutes}分ほど待ってからお試しください。`,
    },
  },
};

const ENGLISH_TEXT: typeof JAPANESE_TEXT = {
  appName: 'Ayumi',
  languageName: 'English',
  operator: { heading: 'Operator', name: 'Name', contact: 'Contact' },
  deletion: {
    title: 'Delete your account',
    introduction: 'You can delete your Ayumi account here, even without the app.',
    formatStep: (step) => `Step ${step} of 2`,
    emailLabel: 'The email address you use for Ayumi',
    emailHint: 'We will send a 6-digit code to check that it is you. Nothing is deleted yet.',
    sendCode: 'Send the code',
    erasedHeading: 'What is deleted',
    erasedItems: [
      'Your email address and profiles, including family members',
      'Measurements, medication, meals and checks',
      'Points',
    ],
    exportHint: 'To keep your records, export them first in the app’s Settings.',
    keptHeading: 'What is not deleted',
    keptItems: [
      'The clinical network’s data, and its log of who viewed it',
      'Data in Apple Health or Health Connect on your phone',
      'Backups, until they expire',
      'For two years, a code that tells your phones to erase their copy. It holds no address or record.',
    ],
    codeHeading: 'Check your email',
    codeSent: 'We sent a code to this address:',
    codeLabel: '6-digit code',
    codeHint: `The code works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
    confirmation: 'I understand that all records, including my family’s, will be erased for good',
    deleteAccount: 'Delete my account',
    helpHeading: 'No email?',
    help: 'Check your spam folder and your mail filter settings.',
    resendCode: 'Send a new code',
    restart: 'Use another email address',
    deletedHeading: 'Your account is deleted',
    deleted:
      'All of its records are erased from the server. To erase the copy on your phone, open the app with a connection, or uninstall it. Thank you for using Ayumi.',
    notFoundHeading: 'No account found',
    notFound:
      'This email address has no account. It may already be deleted, or you may have used another address.',
    errors: {
      invalidEmail: 'Please check the email address.',
      invalidCode: 'The code is wrong or has expired. Please check the newest email.',
      unconfirmed: 'To delete the account, tick the box above.',
      unavailable: 'This service is not available right now. Please try again later.',
      formatRateLimit: (minutes) => `Too many attempts. Please try again in ${minutes} min.`,
    },
  },
};

export const PAGE_TEXT: Record<Language, typeof JAPANESE_TEXT> = {
  ja: JAPANESE_TEXT,
  en: ENGLISH_TEXT,
};
