jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  const valid = (key) => {
    if (!/^[\w.-]+$/.test(key))
      throw new Error('Invalid key provided to SecureStore.');
    return key;
  };
  return {
    secrets,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => secrets.get(valid(key)) ?? null,
    setItemAsync: async (key, value) => void secrets.set(valid(key), value),
    deleteItemAsync: async (key) => void secrets.delete(valid(key)),
  };
});
