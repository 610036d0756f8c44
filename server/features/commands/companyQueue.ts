export interface CompanyQueue {
  /** Runs `task` after the company's earlier tasks have ended. Other companies do not wait for it. */
  runTask<T>(companyId: string, task: () => Promise<T>): Promise<T>;
  waitUntilIdle(): Promise<void>;
}

export function createCompanyQueue(): CompanyQueue {
  const lastTasks = new Map<string, Promise<void>>();
  return {
    runTask(companyId, task) {
      const result = (lastTasks.get(companyId) ?? Promise.resolve()).then(task);
      const completion: Promise<void> = Promise.allSettled([result]).then(() => {
        if (lastTasks.get(companyId) === completion) lastTasks.delete(companyId);
      });
      lastTasks.set(companyId, completion);
      return result;
    },
    async waitUntilIdle() {
      while (lastTasks.size > 0) await Promise.all(lastTasks.values());
    },
  };
}
