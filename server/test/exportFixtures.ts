import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import yauzl from 'yauzl';
import type { Queryable } from '../src/db/database.ts';
import type { TestAccount } from './testAccount.ts';

type ProfileOwner = Pick<TestAccount, 'accountId' | 'profileId'>;

/** Resolves when the headers arrive, so the caller decides how fast the body is read. */
export function requestExport(
  url: string,
  { accessToken, profileId }: Pick<TestAccount, 'accessToken' | 'profileId'>,
  query: string,
): Promise<Response> {
  return fetch(`${url}/profiles/${profileId}/export?${query}`, {
    headers: { Authorization: `Bearer ${accessToken}` },
  });
}

/** The text of each file in a ZIP archive, by name, with any BOM kept. */
export async function readArchive(archive: Buffer): Promise<Record<string, string>> {
  const zipFile = await promisify<Buffer, yauzl.ZipFile>(yauzl.fromBuffer)(archive);
  const entries: yauzl.Entry[] = [];
  await new Promise((resolve, reject) => {
    zipFile
      .on('entry', (entry) => entries.push(entry))
      .on('end', resolve)
      .on('error', reject);
  });
  const openEntry = promisify<yauzl.Entry, NodeJS.ReadableStream>(
    zipFile.openReadStream.bind(zipFile),
  );
  const files: Record<string, string> = {};
  for (const entry of entries) {
    files[entry.fileName] = (await buffer(await openEntry(entry))).toString();
  }
  return files;
}

/** Inserts an hourly heart rate from 2017 on, each with a note that does not compress. */
export async function insertHeartRates(
  database: Queryable,
  { accountId, profileId }: ProfileOwner,
  count: number,
): Promise<void> {
  await database.query(
    `INSERT INTO vitals (account_id, id, profile_id, type, value1, unit, measured_at,
       measured_instant, local_date, source, note, updated_at, dates, change_sequence)
     SELECT $1, gen_random_uuid(), $2, 'heartRate', 55 + hour % 40, 'bpm', text,
       text::timestamptz, time::date, 'manual', md5(text), text, ARRAY[time::date], hour
     FROM generate_series(1, $3::int) hour,
       LATERAL (SELECT timestamp '2017-01-01' + hour * interval '1 hour' AS time) local,
       LATERAL (SELECT to_char(time, 'YYYY-MM-DD"T"HH24:MI:SS"+09:00"') AS text) formatted`,
    [accountId, profileId, count],
  );
}
