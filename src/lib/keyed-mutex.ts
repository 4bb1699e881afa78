export type KeyedMutex = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>

/** Returns a function that runs the tasks of one key in call order, one at a time. */
export function createKeyedMutex(): KeyedMutex {
  const lastTaskByKey = new Map<string, Promise<unknown>>()

  return async (key, task) => {
    const result = (lastTaskByKey.get(key) ?? Promise.resolve()).then(task, task)
    lastTaskByKey.set(key, result)
    try {
      return await result
    } finally {
      if (lastTaskByKey.get(key) === result) lastTaskByKey.delete(key)
    }
  }
}
