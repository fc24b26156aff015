jest.mock('expo-task-manager', () => {
  const executors = new Map();
  return {
    defineTask: (name, executor) => void executors.set(name, executor),
    /** The phone's side: runs a task, and says whether the app had defined it. */
    async execute(taskName, { data = null, error = null }) {
      const executor = executors.get(taskName);
      await executor?.({ data, error, executionInfo: { taskName } });
      return Boolean(executor);
    },
  };
});
