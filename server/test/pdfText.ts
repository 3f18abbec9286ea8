import { extractText } from 'unpdf';

export async function readPageTexts(pdf: Buffer): Promise<string[]> {
  return (await extractText(new Uint8Array(pdf))).text;
}
