/** Stored on the account at sign-in. Change it, to the date of the change, with the policy text. */
export const CONSENT_VERSION = '2027-01-10';

export interface PolicySection {
  heading: string;
  paragraphs: readonly string[];
}

interface PrivacyPolicy {
  title: string;
  introduction: string;
  sections: readonly PolicySection[];
  /** The last line, which states `CONSENT_VERSION` as a date. */
  revision: string;
}

const JAPANESE_POLICY: PrivacyPolicy = {
  title: 'プライバシーポリシー',
  introduction:
    '「あゆみ」は、健康についての大切な情報をお預かりします。何をお預かりし、どのように使うのかをご説明します。',
  sections: [
    {
      heading: 'お預かりする情報',
      paragraphs: [
        'メールアドレス、プロフィール（お名前、生年月日、性別、続柄、連携コード）、測定値、お薬と服薬の記録、食事の記録、チェックの回答と結果、ポイント、このポリシーに同意された日時をお預かりします。',
        '健康についての情報は、法律で特に慎重な取り扱いが求められる「要配慮個人情報」を含みます。同意をいただいたうえでお預かりします。',
        '不正な利用を防ぐため、接続元のIPアドレスと、確認番号の送信や入力の回数も一時的に記録します。',
      ],
    },
    {
      heading: '使いみち',
      paragraphs: [
        'ログインの確認、記録の保存と表示、ポイントの計算、別のスマートフォンへの引き継ぎのために使います。',
        '広告には使いません。販売もしません。法令にもとづく場合を除き、同意なく第三者に渡すことはありません。アプリに広告や利用状況の解析の仕組みは入っていません。',
      ],
    },
    {
      heading: 'スマートフォンの健康データ',
      paragraphs: [
        '許可をいただいた場合に限り、ヘルスケア（iPhone）またはヘルスコネクト（Android）から、歩数、血糖値、呼吸数、血圧、血中酸素、心拍数、水分、体温、体重を読み取ります。書き込みはしません。',
        '読み取った値は、ご本人のプロフィールの記録としてサーバーにも保存し、表示とポイントの計算に使います。許可はスマートフォンの設定でいつでも取り消せます。取り消しても、それまでに読み取った記録は残ります。',
      ],
    },
    {
      heading: 'ご家族の情報',
      paragraphs: [
        'ご家族の情報は、その方（難しい場合は代理の方）の同意を得てから登録してください。ご家族の記録は、登録したアカウントでだけ見ることができます。プロフィールを削除すると、その方の記録もすべて削除されます。',
      ],
    },
    {
      heading: '医療機関からの情報',
      paragraphs: [
        '連携コードを登録すると、地域の医療ネットワークが持つ検査結果、処方、医療やケアについての希望を見ることができます。アプリから書き換えることはできません。アプリでつけた記録が、医療機関へ自動で送られることもありません。',
        '連携コードを知っている人は、これらの情報を見ることができます。コードは大切に保管し、なくしたときは発行元にご連絡ください。',
        '医療情報を守るため、どのアカウントが、いつ、どなたの情報を見たかを「閲覧の記録」として残します。この記録に、検査の値などの内容は含まれません。',
      ],
    },
    {
      heading: '保管のしかた',
      paragraphs: [
        '記録は、運営者のサーバーとお使いのスマートフォンに保存します。電波がなくても見られるよう、医療機関からの情報もスマートフォンに保存します。ログアウトすると、スマートフォンの中の記録は消去されます。',
        'サーバーとの通信は暗号化します。確認番号をお届けするため、メールアドレスは運営者が使うメール配信の仕組みに渡ります。',
      ],
    },
    {
      heading: '記録の書き出し',
      paragraphs: [
        'ご自身でつけた記録は、アプリの「設定」からいつでもファイルに書き出せます。書き出したファイルや受診用まとめは、ご自身で選んだ相手にだけ渡ります。',
      ],
    },
    {
      heading: 'アカウントの削除',
      paragraphs: [
        'アプリの「設定」または運営者のアカウント削除ページから、いつでも削除できます。メールアドレスと、ご家族の分を含むすべての記録を、サーバーからすぐに消去します。元には戻せません。障害に備えたバックアップには、その保存期間が終わるまで残ります。',
        'ほかのスマートフォンに残っている記録は、次に通信できる状態でアプリを開いたときに消去されます。そのために、アカウントの番号から作った符号だけを、削除から2年間サーバーに残します。この符号から、メールアドレスや記録が分かることはありません。2年を過ぎてから開いたスマートフォンでは、アプリを削除してください。',
        '医療ネットワークが持つ情報と閲覧の記録は、削除されません。閲覧の記録に残るのはアカウントの番号だけで、メールアドレスは残りません。',
      ],
    },
    {
      heading: 'お問い合わせ',
      paragraphs: [
        '情報の開示、訂正、利用の停止のご希望やご質問は、運営者までご連絡ください。運営者の名前と連絡先は、このポリシーのウェブ版に掲載しています。',
      ],
    },
  ],
  revision: '2027年1月10日 制定',
};

const ENGLISH_POLICY: PrivacyPolicy = {
  title: 'Privacy policy',
  introduction:
    'Ayumi holds important information about your health. This policy explains what we keep and how we use it.',
  sections: [
    {
      heading: 'What we keep',
      paragraphs: [
        'We keep your email address, your profiles (name, birth date, sex, relation and link code), measurements, medication and dose records, meals, check answers and results, points, and the time when you agreed to this policy.',
        'Health information includes what Japanese law calls special care-required personal information. We keep it only with your consent.',
        'To prevent misuse, we also briefly record your IP address and how often codes are requested and entered.',
      ],
    },
    {
      heading: 'How we use it',
      paragraphs: [
        'We use it to sign you in, to store and show your records, to calculate points, and to bring your records to another phone.',
        'We do not use it for advertising and we do not sell it. We give it to nobody else without your consent, unless the law requires it. The app contains no advertising or analytics.',
      ],
    },
    {
      heading: 'Health data on your phone',
      paragraphs: [
        'Only with your permission, Ayumi reads steps, blood glucose, respiratory rate, blood pressure, oxygen saturation, heart rate, water intake, body temperature and weight from Apple Health or Health Connect. It never writes to them.',
        'These values become records of your own profile, are also stored on the server, and are used for display and points. You can withdraw permission at any time in your phone’s settings. Records that were already read then remain.',
      ],
    },
    {
      heading: 'Family members',
      paragraphs: [
        'Please add a family member only with their consent, or that of their representative. Their records are visible only to the account that added them. Deleting a profile deletes all of its records.',
      ],
    },
    {
      heading: 'Information from clinics',
      paragraphs: [
        'With a link code, you can view the test results, prescriptions and care wishes that the regional clinical network holds. The app cannot change them, and it never sends your own records to a clinic by itself.',
        'Anyone who knows a link code can view this information. Keep the code safe, and tell its issuer if you lose it.',
        'To protect medical information, we keep an access log of which account viewed whose information, and when. The log contains no test values or other clinical content.',
      ],
    },
    {
      heading: 'Where it is stored',
      paragraphs: [
        'Records are stored on the operator’s server and on your phone. Information from clinics is stored on your phone too, so that you can read it offline. Signing out erases the records from your phone.',
        'Connections to the server are encrypted. To deliver your codes, your email address is passed to the operator’s mail service.',
      ],
    },
    {
      heading: 'Exporting your records',
      paragraphs: [
        'You can export your own records as files at any time in the app’s Settings. Exported files and visit summaries go only to the people you choose.',
      ],
    },
    {
      heading: 'Deleting your account',
      paragraphs: [
        'You can delete your account at any time in the app’s Settings or on the operator’s account deletion page. Your email address and all records, including your family members’, are erased from the server at once. This cannot be undone. Copies in backups remain until those backups expire.',
        'Your other phones erase their copy the next time you open the app with a connection. For that purpose alone, the server keeps a code made from the account number for two years after the deletion. It reveals neither your email address nor any record. On a phone that you first open after those two years, please uninstall the app.',
        'The clinical network’s information and the access log are not deleted. The log holds only an account number, never your email address.',
      ],
    },
    {
      heading: 'Contact',
      paragraphs: [
        'To see or correct your information, to stop its use, or to ask a question, please contact the operator. The web version of this policy gives the operator’s name and contact details.',
      ],
    },
  ],
  revision: 'Effective 10 January 2027',
};

export const PRIVACY_POLICY = { ja: JAPANESE_POLICY, en: ENGLISH_POLICY } as const;
