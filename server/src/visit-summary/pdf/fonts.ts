import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

function readFont(weight: string): Promise<Buffer> {
  return readFile(resolve(`@expo-google-fonts/noto-sans-jp/${weight}/NotoSansJP_${weight}.ttf`));
}

/** Noto Sans JP covers the kanji variants of names, such as 𠮷 and 髙, and variation selectors. */
export const FONTS = { regular: await readFont('400Regular'), bold: await readFont('700Bold') };
