// A worker thread's entry, and so JavaScript: Node.js loads it as it is, also in tests.
import { parentPort, workerData } from 'node:worker_threads';

import Sqlite from 'better-sqlite3';

const connection = new Sqlite(workerData, { fileMustExist: true });
connection.pragma('synchronous = FULL');

parentPort.on('message', () => parentPort.postMessage(connection.pragma('wal_checkpoint(passive)')));
