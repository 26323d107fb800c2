import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { ZipArchive } from 'archiver';
import { getTranslator } from '../../../lib/translation.js';
import { DATASETS, INTERNAL_COLUMNS } from './datasets.js';
import { listExportFiles } from './files.js';

const BATCH_SIZE = 500;

/** Reads in batches, so that a slow download holds neither a connection nor the whole dataset. */
async function* readRows(db, dataset, userId) {
  const { table, ownerColumn, filterRows, keyColumn = 'id' } = dataset;
  const query = db(table).orderBy(keyColumn).limit(BATCH_SIZE);
  if (filterRows) {
    query.modify(filterRows, db, userId);
  } else {
    query.where(ownerColumn, userId);
  }
  let rows = await query.clone();
  yield* rows;
  while (rows.length === BATCH_SIZE) {
    rows = await query.clone().where(keyColumn, '>', rows.at(-1)[keyColumn]);
    yield* rows;
  }
}

function serializeRow(row, omittedColumns = []) {
  const entries = Object.entries(row).filter(
    ([column]) =>
      !INTERNAL_COLUMNS.includes(column) && !omittedColumns.includes(column),
  );
  return JSON.stringify(Object.fromEntries(entries), null, 2);
}

async function* generateJsonArray(db, dataset, userId) {
  let separator = '';
  yield '[';
  for await (const row of readRows(db, dataset, userId)) {
    yield separator + serializeRow(row, dataset.omittedColumns);
    separator = ',\n';
  }
  yield ']\n';
}

/** Yields `{ name, source }`. Each stream is opened only when its entry is requested. */
async function* generateEntries(context, { userId, language, includesFiles }) {
  const t = getTranslator(language);
  yield { name: 'README.txt', source: Readable.from(t('dataExport.readme')) };
  for (const [name, dataset] of Object.entries(DATASETS)) {
    yield {
      name: `data/${name}.json`,
      source: Readable.from(generateJsonArray(context.db, dataset, userId)),
    };
  }
  const files = includesFiles ? await listExportFiles(context, userId) : [];
  for (const { entryName, filePath } of files) {
    yield { name: entryName, source: createReadStream(filePath) };
  }
}

async function appendEntries(archive, entries, signal) {
  for await (const { name, source } of entries) {
    // archiver does not listen for the errors of a source, and does not close it after an abort.
    source.on('error', error => archive.destroy(error));
    try {
      signal.throwIfAborted();
      archive.append(source, { name });
      await once(archive, 'entry', { signal });
    } finally {
      source.destroy();
    }
  }
  await archive.finalize();
}

/** Returns a stream of the ZIP archive of `userId`. Destroying the stream stops the export. */
export function createExportArchive(context, params) {
  const archive = new ZipArchive();
  const abortController = new AbortController();
  archive.once('close', () => abortController.abort());
  appendEntries(
    archive,
    generateEntries(context, params),
    abortController.signal,
  ).catch(error => archive.destroy(error));
  return archive;
}
