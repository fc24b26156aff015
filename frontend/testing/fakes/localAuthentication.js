// `phone` is the test's side of the module: its screen lock, and the user's answer.
jest.mock('expo-local-authentication', () => {
  const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 };
  const phone = {};
  return {
    phone,
    SecurityLevel,
    getEnrolledLevelAsync: async () => phone.level,
    async authenticateAsync() {
      phone.prompts += 1;
      if (phone.level === SecurityLevel.NONE)
        return { success: false, error: 'not_enrolled' };
      const error = await phone.answer();
      return error ? { success: false, error } : { success: true };
    },
  };
});

beforeEach(() => {
  const { phone, SecurityLevel } = require('expo-local-authentication');
  Object.assign(phone, {
    level: SecurityLevel.SECRET,
    prompts: 0,
    /** Gives the error's code, or nothing for success. */
    answer: () => undefined,
  });
});
