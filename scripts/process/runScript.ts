import {once} from 'es-toolkit';

const INTERRUPTED_EXIT_CODE = 130;

const shutdownTasks: (() => Promise<unknown>)[] = [];

/** Shutdown tasks run in reverse order when the script ends, fails or is interrupted. */
export function registerShutdownTask(task: () => Promise<unknown>): void {
  shutdownTasks.unshift(task);
}

const shutDown = once(async (exitCode: number) => {
  for (const task of [...shutdownTasks]) {
    await task().catch(console.error);
  }
  process.exit(exitCode);
});

export function failScript(error: unknown): Promise<void> {
  console.error(error instanceof Error ? error.message : error);
  return shutDown(1);
}

export function runScript(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => shutDown(INTERRUPTED_EXIT_CODE));
  }
  main().then(() => shutDown(0), failScript);
}

/** Never resolves, so the script runs until a signal ends it. */
export function waitForInterrupt(): Promise<never> {
  return new Promise(() => undefined);
}
