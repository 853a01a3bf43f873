import { Asset } from 'expo-asset';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import { configureConnection, type Database } from '@/db/database';

import type { BrowserFakes } from '../devEnvironment';

const CACHE_NAME = 'dosemark';
const FILE_KEY = '/dosemark.db';

/** SQLite in memory, written to the browser's cache storage after each transaction. */
export async function openBrowserDatabase(faults: BrowserFakes['faults']): Promise<Database> {
  const sqlite = await initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
  const cache = await caches.open(CACHE_NAME);
  const file = await (await cache.match(FILE_KEY))?.arrayBuffer();
  const connection = new sqlite.Database(file && new Uint8Array(file));
  let isSaveQueued = false;

  async function saveFile(): Promise<void> {
    isSaveQueued = false;
    const bytes = connection.export();
    // Exporting reopens the connection.
    configureConnection(db);
    await cache.put(FILE_KEY, new Response(new Uint8Array(bytes)));
  }

  function logQuery(query: string): void {
    if (query === 'begin' && faults.isDatabaseFailing) {
      throw new Error('The browser database has isDatabaseFailing set.');
    }
    if ((query !== 'commit' && query !== 'vacuum') || isSaveQueued) return;
    isSaveQueued = true;
    queueMicrotask(saveFile);
  }

  const db = drizzle(connection, { logger: { logQuery } });
  return db;
}
