import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';

export const PRODUCTION_ENTRY_PATH = path.join(__dirname, '../../server/src/main.ts');

export interface ServerProcess {
  origin: string;
  child: ChildProcess;
  /** Sends SIGTERM and resolves to the exit code. */
  stopProcess: () => Promise<number | null>;
}

/** Runs the Fastify entry at `entryPath` on a free loopback port. Rejects with its stderr if it exits first. */
export async function startServerProcess(
  entryPath: string,
  variables: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: { ...process.env, ...variables, HOST: '127.0.0.1', PORT: '0' },
  });
  const errorOutput = readText(child.stderr);
  const exitCode = once(child, 'exit').then(() => child.exitCode);

  const origin = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findOrigin(chunk: Buffer) {
      const loggedOrigin = /Server listening at ([^"]+)/.exec(chunk.toString())?.[1];
      if (loggedOrigin === undefined) return;
      child.stdout.off('data', findOrigin).resume();
      resolve(loggedOrigin);
    });
    void exitCode.then(async (code) => reject(new Error(`Exit code ${code}: ${await errorOutput}`)));
  });
  return {
    origin,
    child,
    stopProcess() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
