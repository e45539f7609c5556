import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const ENTRY_PATH = path.resolve(import.meta.dirname, '../../src/main.js');

/** Runs the production entry in a child process on a free loopback port, and resolves once it listens. */
export async function spawnServerProcess(environment) {
  const child = spawn(process.execPath, [ENTRY_PATH], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  // Collected, because graphile-worker prints a stack trace when a test cuts its connection.
  let errorOutput = '';
  child.stderr.on('data', (chunk) => {
    errorOutput += chunk;
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  const logLines = createInterface({ input: child.stdout });

  /** Resolves to the next log entry with `message`. Call it before the action that logs. */
  function waitForLogEntry(message) {
    return new Promise((resolve, reject) => {
      logLines.on('line', (line) => {
        const entry = JSON.parse(line);
        if (entry.msg.startsWith(message)) {
          resolve(entry);
        }
      });
      exitCode.then((code) =>
        reject(new Error(`The server exited with code ${code} before logging "${message}"\n${errorOutput}`)),
      );
    });
  }

  const { port } = await waitForLogEntry('listening');
  return {
    url: `http://127.0.0.1:${port}`,
    waitForLogEntry,
    /** Resolves to the exit code, which is null after SIGKILL. */
    kill(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}
