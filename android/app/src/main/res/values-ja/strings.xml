<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">あゆみ</string>
    <string name="language_code">ja</string>
    <string name="health_rationale_title">健康データの取り扱い</string>
    <string name="health_rationale_body">許可をいただいた場合に限り、ヘルスコネクトから、歩数、血糖値、呼吸数、血圧、血中酸素、心拍数、水分、体温、体重を読み取ります。書き込みはしません。\n\n読み取った値は、ご本人のプロフィールの記録としてサーバーにも保存し、表示とポイントの計算に使います。広告には使いません。販売もしません。\n\n許可はヘルスコネクトでいつでも取り消せます。それまでに読み取った記録は、あゆみの「設定」でアカウントを削除するまで残ります。</string>
    <string name="open_privacy_policy">プライバシーポリシーを読む</string>
    <string name="browser_missing">ブラウザで次のアドレスを開いてください：%1$s</string>
    <string name="close">閉じる</string>
</resources>
