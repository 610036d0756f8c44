/** A failure that the developer can correct. It is printed as one line, without a stack trace. */
export class UsageError extends Error {}

interface Service {
  stop(): Promise<void>;
}

/** The running services of a command. `stop` stops them in reverse order. */
export interface ServiceStack extends Service {
  add<T extends Service>(service: T): T;
}

export function createServiceStack(): ServiceStack {
  const services: Service[] = [];
  return {
    add(service) {
      services.push(service);
      return service;
    },
    async stop() {
      while (services.length > 0) await services.pop()?.stop().catch(console.error);
    },
  };
}

/** For a command that runs until Ctrl-C. */
export function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}

/** Runs `main` until it settles or a termination signal arrives, then stops its services and exits. */
export function runCommand(main: (services: ServiceStack) => Promise<void>): void {
  const services = createServiceStack();
  const termination = new Promise((resolve, reject) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
    process.on('uncaughtException', reject);
  });
  void Promise.race([main(services), termination])
    .catch((error: unknown) => {
      console.error(error instanceof UsageError ? error.message : error);
      process.exitCode = 1;
    })
    .then(services.stop)
    .then(() => process.exit());
}
