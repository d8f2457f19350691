import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { CommandProcess, type CommandResult, type Environment, runCommand } from './command';
import { Stage } from './stage';
import { SCENE, TOWN_GAZETTEER_CSV } from './town';

const DISPATCH_KEY = 'test-dispatch-key';

export function scratchFolder(): string {
  return mkdtempSync(path.join(tmpdir(), 'cpr-alert-'));
}

/** `cpr-alert serve` on a free loopback port, with its test routes open. */
export class ServerProcess extends Stage {
  private constructor(
    url: string,
    readonly command: CommandProcess,
    readonly env: Environment & { CPR_DATA_DIR: string },
    private readonly ownsDataDir: boolean
  ) {
    super(url, env.CPR_DISPATCH_KEY ?? DISPATCH_KEY);
  }

  /** Without `CPR_DATA_DIR` it gets a folder of its own, which `stop` removes. */
  static async start(settings: Environment = {}): Promise<ServerProcess> {
    const env = {
      CPR_PORT: '0',
      CPR_TEST_ENDPOINTS: '1',
      CPR_DISPATCH_KEY: DISPATCH_KEY,
      CPR_LOG_LEVEL: 'warn',
      ...settings,
      CPR_DATA_DIR: settings.CPR_DATA_DIR ?? scratchFolder(),
    };
    const command = new CommandProcess(['serve'], env);
    const [, url = ''] = await command.printed(/Listening on (\S+)\n/);
    return new ServerProcess(url, command, env, !settings.CPR_DATA_DIR);
  }

  /** The same, with the gazetteer behind `addressAt`. */
  static async startWithTown(settings: Environment = {}): Promise<ServerProcess> {
    const server = await ServerProcess.start(settings);
    await server.importText('gazetteer', 'town.csv', TOWN_GAZETTEER_CSV);
    return server;
  }

  /** Runs another `cpr-alert` command against this server and its store. */
  run(...args: string[]): Promise<CommandResult> {
    return runCommand(args, { ...this.env, CPR_PORT: new URL(this.url).port });
  }

  /** Resolves once the server uses the result. A list of AEDs has to change those nearest to the scene. */
  async importText(kind: 'gazetteer' | 'aeds' | 'faq', fileName: string, text: string): Promise<void> {
    const untilFollowed = kind === 'aeds' ? await this.#watchAeds() : null;
    const folder = scratchFolder();
    writeFileSync(path.join(folder, fileName), text);
    const { exitCode, stderr } = await this.run('import', kind, path.join(folder, fileName));
    rmSync(folder, { recursive: true });
    if (exitCode !== 0) throw new Error(`The import failed: ${stderr}`);
    await untilFollowed?.();
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<CommandResult> {
    const result = await this.command.stop(signal);
    if (this.ownsDataDir) rmSync(this.env.CPR_DATA_DIR, { recursive: true, force: true });
    return result;
  }

  /** The server holds the AEDs in memory, and takes in an import only some time after the command has ended. */
  async #watchAeds(): Promise<() => Promise<void>> {
    const onlooker = await this.signIn();
    const list = (): Promise<unknown> => onlooker.call('GET', `/aeds?lat=${SCENE.lat}&lng=${SCENE.lng}`);
    const before = await list();
    return async () => {
      while (isDeepStrictEqual(await list(), before));
    };
  }
}
