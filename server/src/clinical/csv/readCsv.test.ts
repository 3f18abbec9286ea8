import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { withTemporaryFile } from '../../../test/clinicalFixtures.ts';
import { openSource } from '../import/openSource.ts';

const HEADER = 'testDate,item,value,unit,refLow,refHigh,flag';
const ROW = '2026-11-05,ｶﾘｳﾑ,5.0,mmol/L,3.6,4.8,';
const CLEAN_CSV = `${HEADER}\n${ROW}\n`;
const ASCII_CSV = CLEAN_CSV.replace('ｶﾘｳﾑ', 'K');
const EXPECTED_FIELDS = {
  testDate: '2026-11-05',
  institution: null,
  item: 'ｶﾘｳﾑ',
  value: '5.0',
  unit: 'mmol/L',
  refLow: 3.6,
  refHigh: 4.8,
  flag: 'H',
};

function readFields(content, institution = null) {
  return withTemporaryFile(content, async (filePath) => {
    const source = await openSource(filePath, { institution });
    const fields = [];
    for await (const row of source.rows) fields.push(row.fields);
    return fields;
  });
}

describe('a file as Excel and people save it', () => {
  test.each([
    ['UTF-8', CLEAN_CSV],
    ['UTF-8 with a BOM', `\ufeff${CLEAN_CSV}`],
    ['Shift_JIS', iconv.encode(CLEAN_CSV, 'cp932')],
    ['UTF-16 with tabs', iconv.encode(CLEAN_CSV.replaceAll(',', '\t'), 'utf16')],
    ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
    ['mixed line endings', `${HEADER}\r\n${ROW}\n`],
    ['no final line break', `${HEADER}\n${ROW}`],
    ['a title above the header', `検査結果, 11月\n\n${CLEAN_CSV}`],
    ['empty rows', `${HEADER}\n,,,,,,\n\n${ROW}\n,,,,,,\n`],
    ['a repeated header', `${CLEAN_CSV}${HEADER}\n`],
    ['spaces around cells', CLEAN_CSV.replaceAll(',', '\u3000, ')],
    ['no trailing empty cell', `${HEADER}\n${ROW.slice(0, -1)}\n`],
    ['a row number column filled down', `No,${HEADER}\n1,${ROW}\n2,,,,,,,\n`],
    ['full-width bounds', CLEAN_CSV.replace('3.6', '３．６')],
    ['Japanese headers', `検査日,検査項目,結果値,単位,基準値下限,基準値上限,判定\n${ROW}\n`],
    [
      'headers in another case and order',
      'VALUE,Ref High,ref_low,Unit,Item,Test Date\n5.0,4.8,3.6,mmol/L,ｶﾘｳﾑ,2026-11-05\n',
    ],
  ])('gives the same row with %s', async (_name, content) => {
    expect(await readFields(content)).toEqual([EXPECTED_FIELDS]);
  });
});

describe('fields', () => {
  test('keeps a full-width value verbatim and still flags it', async () => {
    const [fields] = await readFields(CLEAN_CSV.replace('5.0', '５．０'));
    expect(fields).toMatchObject({ value: '５．０', flag: 'H' });
  });

  test('prefers the stated flag to the calculated one', async () => {
    const [fields] = await readFields(`${HEADER}\n${ROW}Ｎ\n`);
    expect(fields.flag).toBe('N');
  });

  test('never flags a result marked abnormal as normal', async () => {
    const [fields] = await readFields(`${HEADER}\n${ROW.replace('5.0', '4.0')}異常\n`);
    expect(fields.flag).toBeNull();
  });

  test('fills the institution only where a row names none', async () => {
    const csv = '処方日,薬剤名,医療機関\n2026-11-05,薬A,北医院\n2026-11-05,薬B,\n';
    const rows = await readFields(csv, '南医院');
    expect(rows.map(({ institution }) => institution)).toEqual(['北医院', '南医院']);
  });

  test('keeps the line breaks and quotes of free text', async () => {
    const csv = '記録日,項目,選択,自由記述\r\n2026-11-05,場所,自宅,"""家""で,\r\n静かに"\r\n';
    const [fields] = await readFields(csv);
    expect(fields.freeText).toBe('"家"で,\n静かに');
  });

  test('decodes characters that span two chunks of a large file', async () => {
    const rows = await readFields(
      iconv.encode(HEADER + `\n2026-11-05,${'血糖'.repeat(50)},1,,,,`.repeat(2_000), 'cp932'),
    );
    expect(new Set(rows.map(({ item }) => item))).toEqual(new Set(['血糖'.repeat(50)]));
  });
});

describe('a faulty file', () => {
  test.each([
    ['an ambiguous date', '03/04/2026,K,5,,,,', /^row 3, column testDate.*ambiguous/],
    ['an empty required cell', '2026-11-05,K,,,,,', /^row 3, column value.*empty/],
    ['a reversed range', '2026-11-05,K,5,,9,1,', /^row 3, column refLow.*greater/],
    ['an unknown flag', '2026-11-05,K,5,,,,X', /^row 3, column flag.*"X"/],
    ['a spreadsheet error', '2026-11-05,K,#NAME?,,,,', /^row 3, column value.*spreadsheet/],
    ['a range turned into a date', '2026-11-05,K,1月4日,,,,', /^row 3, column value.*Excel/],
    ['an unquoted thousands separator', '2026-11-05,K,1,200,,,,', /^row 3, column unit/],
    ['a cell beyond the header', '2026-11-05,K,5,,,,,x', /^row 3, column 8.*no header/],
    ['an unclosed quote', '2026-11-05,"K,5,,,,', /^row 3, column 2.*quote/],
    ['a control character', '2026-11-05,K\0,5,,,,', /^row 3, column item.*control/],
    ['an oversized cell', `2026-11-05,${'K'.repeat(5_001)},5,,,,`, /^row 3, column item.*5000/],
  ])('names the row, the column and %s', async (_name, row, message) => {
    await expect(readFields(`${CLEAN_CSV}${row}\n`)).rejects.toThrow(message);
  });

  test.each([
    ['no content', '', /is empty/],
    ['no header', `${ROW}\n`, /None of the first 50 rows is a header/],
    ['no rows', `${HEADER}\n`, /no row follows the header/],
    ['a missing column', 'testDate,item\n2026-11-05,K\n', /lacks value \(結果値\)/],
    ['a duplicate column', `${HEADER},結果値\n${ROW},1\n`, /value \(結果値\) appears twice/],
    ['two kinds', `${HEADER},処方日,薬剤名\n`, /both tests and prescriptions/],
    ['a cut-off last row', `${CLEAN_CSV}2026-11-05,血糖,12`, /^row 3.*cut off/],
    [
      'two names but no patient column',
      `氏名,${HEADER}\n花,${ROW}\n太郎,${ROW}\n`,
      /^row 3.*differs/,
    ],
    ['UTF-16LE without a BOM', iconv.encode(ASCII_CSV, 'utf16le'), /without a byte order mark/],
    ['UTF-16BE without a BOM', iconv.encode(ASCII_CSV, 'utf16be'), /without a byte order mark/],
    ['binary content', Buffer.from([0x50, 0x4b, 0x03, 0xff, 0xfd, 0xfe]), /save it as "CSV UTF-8"/],
  ])('is refused for %s', async (_name, content, message) => {
    await expect(readFields(content)).rejects.toThrow(message);
  });
});
