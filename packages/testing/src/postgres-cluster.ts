import { type ChildProcess, execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, readdirSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import { scratchFolder } from './server-process';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const READY = 'database system is ready to accept connections';

interface Owner {
  readonly uid: number;
  readonly gid: number;
}

function findBinaries(): string {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folder = [
    ...(process.env.PATH ?? '').split(path.delimiter),
    ...versions.sort((a, b) => Number(b) - Number(a)).map((version) => path.join(DEBIAN_VERSIONS, version, 'bin')),
  ].find((candidate) => ['initdb', 'postgres'].every((name) => existsSync(path.join(candidate, name))));
  if (folder) return folder;
  throw new Error(`PostgreSQL is not on PATH or in ${DEBIAN_VERSIONS}. Install it with: apt-get install postgresql`);
}

/** PostgreSQL refuses to run as root. */
function findOwner(): Owner | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A throw-away PostgreSQL on a free loopback port, run as a child of this process. */
export class PostgresCluster {
  readonly url: string;
  readonly #binaries = findBinaries();
  readonly #owner = findOwner();
  /** Holds the data and the Unix socket. */
  readonly folder = scratchFolder();
  #running: { child: ChildProcess; closed: Promise<unknown> } | null = null;

  private constructor(
    readonly port: number,
    private readonly settings: Record<string, string>
  ) {
    this.url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  }

  /** `settings` are those of postgresql.conf. */
  static async start(settings: Record<string, string> = {}): Promise<PostgresCluster> {
    const cluster = new PostgresCluster(await freePort(), settings);
    try {
      await cluster.#create();
      await cluster.resume();
      return cluster;
    } catch (error) {
      await cluster.stop();
      throw error;
    }
  }

  /** An immediate shutdown, as in a crash. The data is kept. */
  async halt(): Promise<void> {
    this.#running?.child.kill('SIGQUIT');
    await this.#running?.closed;
  }

  /** Starts it on the same port and data, and resolves once it takes connections. */
  async resume(): Promise<void> {
    if (this.#running) return;
    const { folder, port } = this;
    const settings = { ...this.settings, listen_addresses: '127.0.0.1', port, unix_socket_directories: folder };
    const flags = Object.entries(settings).map(([name, value]) => `--${name}=${value}`);
    const child = spawn(path.join(this.#binaries, 'postgres'), ['-D', folder, ...flags], {
      ...this.#owner,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    const closed = once(child, 'close').finally(() => (this.#running = null));
    this.#running = { child, closed };

    await new Promise<void>((resolve, reject) => {
      let log = '';
      child.stderr.setEncoding('utf8').on('data', (text: string) => {
        log += text;
        if (!log.includes(READY)) return;
        child.stderr.removeAllListeners('data').resume();
        resolve();
      });
      closed.then(() => reject(new Error(`PostgreSQL did not start:\n${log}`)), reject);
    });
  }

  /** Ends it and removes its data. */
  async stop(): Promise<void> {
    await this.halt();
    rmSync(this.folder, { recursive: true, force: true });
  }

  async #create(): Promise<void> {
    if (this.#owner) chownSync(this.folder, this.#owner.uid, this.#owner.gid);
    const flags = ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync'];
    await promisify(execFile)(path.join(this.#binaries, 'initdb'), ['-D', this.folder, ...flags], {
      ...this.#owner,
      cwd: this.folder,
    });
  }
}
