/** Making an Intl formatter costs far more than using it, so each is made once. */
export function cached<Args extends unknown[], T>(
  make: (...args: Args) => T
): (...args: Args) => T {
  const made = new Map<string, T>();
  return (...args) => {
    const key = args.join();
    if (!made.has(key)) made.set(key, make(...args));
    return made.get(key) as T;
  };
}
