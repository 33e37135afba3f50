// Runs the real commands as processes of their own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const CLI = path.join(import.meta.dirname, '../cli.js');
const PATIENCE_MS = 60_000;

// `ended` gives { code, output } once the process has gone.
const spawnCommand = (args, env, program = CLI) => {
  const child = spawn(process.execPath, [program, ...args], {
    env: { ...process.env, ...env },
  });
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  child.once('exit', () => process.off('exit', kill));
  const run = { child, output: '' };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => {
      run.output += text;
    });
  }
  run.ended = once(child, 'close').then(([code]) => ({
    code,
    output: run.output,
  }));
  run.stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return run.ended;
  };
  return run;
};

export const runCommand = (args, env) => spawnCommand(args, env).ended;

// Gives a function like a test server's `call`, over HTTP.
const callerOf =
  address =>
  async (route, { token, body, headers } = {}) => {
    const [method, url] = route.split(/ (.*)/s);
    const reply = await fetch(address + url, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    return {
      status: reply.status,
      body: reply.status === 204 ? '' : await reply.json(),
    };
  };

// Starts a serving command on a free port, and waits until it listens.
export const spawnServer = async (env, args = ['server'], program = CLI) => {
  const run = spawnCommand(
    args,
    { ...env, PORT: '0', HOST: '127.0.0.1' },
    program,
  );
  const address = await new Promise((resolve, reject) => {
    run.child.stdout.on('data', () => {
      const announced = /(http:\S+)\/openapi/.exec(run.output);
      return announced && resolve(announced[1]);
    });
    run.ended.then(({ output }) => reject(new Error(output)));
  });
  return Object.assign(run, { address, call: callerOf(address) });
};

export const startServerProcess = async (t, env, args) => {
  const server = await spawnServer(env, args);
  t.after(() => server.stop('SIGKILL'));
  return server;
};

// Repeats `check` until it stops throwing.
export const eventually = async check => {
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    try {
      return await check();
    } catch {
      await sleep(100);
    }
  }
  return check();
};
