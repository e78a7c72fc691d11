import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import { execa } from 'execa';

/**
 * Starts a long-running program, with its output in `logFile`. It gets a process group of its own,
 * so that Ctrl-C reaches it once, through `stop`: a second signal makes the emulators drop their data.
 */
export const startChild = (command, args, { name, readyLine, logFile, onLine, ...options }) => {
  const child = execa(command, args, {
    ...options,
    all: true,
    buffer: false,
    detached: true,
    reject: false,
    stdin: 'ignore',
  });
  const log = createWriteStream(logFile);

  const ready = new Promise((resolve, reject) => {
    createInterface({ input: child.all }).on('line', (coloured) => {
      const line = stripVTControlCharacters(coloured);
      log.write(`${line}\n`);
      onLine?.(line);
      if (readyLine.test(line)) resolve();
    });
    child.then(() => reject(new Error(`${name} stopped before being ready: see ${logFile}.`)));
  });

  const stop = async () => {
    if (!child.killed) child.kill('SIGINT');
    await child;
  };
  return { ready, stop, ended: child };
};

export const onInterrupt = (stop) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
};
