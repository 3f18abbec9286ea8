import { deletionFormSchema } from './deletionConfirmation';

const isAccepted = (confirmation) => deletionFormSchema.safeParse({ confirmation }).success;

describe('the typed confirmation', () => {
  it.each(['DELETE', 'delete ', 'ＤＥＬＥＴＥ', '削除', '「削除」', 'さくじょ', 'ｻｸｼﾞｮ'])(
    'accepts %j',
    (text) => {
      expect(isAccepted(text)).toBe(true);
    },
  );

  it.each(['', 'del', 'さくじ', '削除しない'])('rejects %j', (text) => {
    expect(isAccepted(text)).toBe(false);
  });
});
