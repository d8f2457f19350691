import { execFileSync } from 'node:child_process';

import { away, type ServerProcess } from '@cpr-alert/testing';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';

import { serve } from '@/__tests__/harness/command';
import { sqliteFile } from '@/db/database';

/** Each makes the store refuse writes, and returns the cure. */
const FAULTS = {
  'the disk is full': ({ command }: ServerProcess) => {
    const limitFiles = (bytes: string) =>
      execFileSync('prlimit', [`--pid=${command.child.pid}`, `--fsize=${bytes}:unlimited`]);
    limitFiles('1');
    return () => limitFiles('unlimited');
  },
  'another process keeps the lock': ({ env }: ServerProcess) => {
    const intruder = new Sqlite(sqliteFile(env.CPR_DATA_DIR)).exec('begin immediate');
    return () => intruder.close();
  },
};

test.each(Object.entries(FAULTS))(
  'while %s, writes get 503, and afterwards all goes on without a restart',
  async (_, cause) => {
    const server = await serve();
    await server.setClock(Date.now());
    const [volunteer, silent] = [
      await server.volunteer({ fix: away(100) }),
      await server.volunteer({ fix: away(200) }),
    ];
    const running = await server.raise();
    const sentBefore = (await server.messages()).length;
    const incident = server.incident();

    const cure = cause(server);
    const replies = await Promise.all([
      server.controlRoom.request('POST', '/dispatch/alarms', incident),
      volunteer.tryAnswer(running, 'accept'),
      volunteer.request('POST', '/device/location', { ...away(9000), accuracyM: 5, at: new Date().toISOString() }),
    ]);
    for (const reply of replies) expect(reply).toMatchObject({ status: 503, data: { error: 'store_unavailable' } });
    await server.advance(30);
    expect(await server.messages()).toHaveLength(sentBefore);
    cure();

    await volunteer.answer(running, 'decline');
    await expect
      .poll(async () => (await server.messages()).slice(sentBefore))
      .toContainEqual(expect.objectContaining({ channel: 'sms', phone: silent.phone }));
    expect(await server.controlRoom.request('POST', '/dispatch/alarms', incident)).toMatchObject({
      status: 201,
      data: { recipients: [{ distanceM: 100 }, { distanceM: 200 }] },
    });
  }
);
