import type { AxiosInstance } from 'axios';

import type { paths } from './schema';

const PAGE_SIZE = 1_000;

type ClinicalKind = 'tests' | 'prescriptions' | 'care-wishes';
type ClinicalPage<Kind extends ClinicalKind> =
  paths[`/clinical/{code}/${Kind}`]['get']['responses'][200]['content']['application/json'];
type ClinicalItem<Kind extends ClinicalKind> = ClinicalPage<Kind>['items'][number];

/** Every record of `kind`, newest first. Rejects with a 404 if `code` is unknown or revoked. */
export async function listClinicalRecords<Kind extends ClinicalKind>(
  client: AxiosInstance,
  code: string,
  kind: Kind,
): Promise<{ patientName: string; items: ClinicalItem<Kind>[] }> {
  const items: ClinicalItem<Kind>[] = [];
  let cursor: string | undefined;
  for (;;) {
    const { data } = await client.get<ClinicalPage<Kind>>(`/clinical/${code}/${kind}`, {
      params: { cursor, limit: PAGE_SIZE },
    });
    items.push(...data.items);
    if (data.nextCursor === null) return { patientName: data.patientName, items };
    cursor = data.nextCursor;
  }
}
