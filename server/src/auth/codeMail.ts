import { SIGN_IN_CODE_LIFETIME_MINUTES as MINUTES } from '../domain/signIn.ts';
import type { Language } from '../languages.ts';
import type { Mail } from '../mailer.ts';

export type CodePurpose = 'signIn' | 'accountDeletion';

interface Wording {
  subject: string;
  instruction: string;
  notes: string[];
}

const JAPANESE_NOTES = [
  `このコードは${MINUTES}分間、1回だけ使えます。`,
  'ほかの人には教えないでください。電話やメールでコードをおたずねすることはありません。',
  'お心当たりがない場合は、このメールを削除してください。',
];

const ENGLISH_NOTES = [
  `The code works once, for ${MINUTES} minutes.`,
  'Do not tell it to anyone. We never ask for it by phone or email.',
  'If you did not ask for it, you can delete this email.',
];

const WORDINGS: Record<Language, Record<CodePurpose, Wording>> = {
  ja: {
    signIn: {
      subject: '【あゆみ】確認コードのお知らせ',
      instruction: 'あゆみの画面に、次の確認コードを入力してください。',
      notes: JAPANESE_NOTES,
    },
    accountDeletion: {
      subject: '【あゆみ】アカウント削除の確認コード',
      instruction:
        'あゆみのアカウントとすべての記録を削除するには、次の確認コードを入力してください。',
      notes: JAPANESE_NOTES,
    },
  },
  en: {
    signIn: {
      subject: 'Your Ayumi sign-in code',
      instruction: 'Enter this code in Ayumi to sign in.',
      notes: ENGLISH_NOTES,
    },
    accountDeletion: {
      subject: 'Your code to delete your Ayumi account',
      instruction: 'Enter this code to delete your Ayumi account and all of its records.',
      notes: ENGLISH_NOTES,
    },
  },
};

export function createCodeMail(
  to: string,
  code: string,
  language: Language,
  purpose: CodePurpose,
): Mail {
  const { subject, instruction, notes } = WORDINGS[language][purpose];
  return { to, subject, text: [instruction, '', code, '', ...notes, ''].join('\n') };
}
