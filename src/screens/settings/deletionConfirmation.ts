import { z } from 'zod';

import { createNormalizedText } from '../../lib/forms/normalizedText';

// Any of them works in either language, and kana works without converting it to kanji.
const CONFIRMATION_WORDS = ['delete', '削除', 'さくじょ', 'サクジョ'];

function findConfirmationWord(text: string): string | null {
  const word = text
    .normalize('NFKC')
    .replace(/[\s「」"]/g, '')
    .toLowerCase();
  return CONFIRMATION_WORDS.includes(word) ? word : null;
}

export const deletionFormSchema = z.object({
  confirmation: createNormalizedText(findConfirmationWord, 'invalid'),
});
