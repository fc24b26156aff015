jest.mock('expo-clipboard', () => {
  let content = '';
  return {
    getStringAsync: async () => content,
    async setStringAsync(text) {
      content = text;
      return true;
    },
  };
});
