import { parse } from 'csv-parse/sync';
import { getSuccessBody } from '../support/scenarios.ts';

export async function readReport(owner, query = {}) {
  return getSuccessBody(await owner.get(`/business/report?${new URLSearchParams(query)}`));
}

/** The rows of an export in English, keyed by column name. */
export async function readExport(owner, name, query = {}) {
  const url = `/business/exports/${name}.csv?${new URLSearchParams({ locale: 'en', ...query })}`;
  return parse(getSuccessBody(await owner.get(url)), { bom: true, columns: true });
}
