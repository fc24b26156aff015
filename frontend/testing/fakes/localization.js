// A test changes the phone with `require('expo-localization').setPhone(['de-CH'])`.
jest.mock('expo-localization', () => {
  let tags = ['en-GB'];
  let calendar = {};
  return {
    setPhone(languageTags, calendarSettings = {}) {
      tags = languageTags;
      calendar = calendarSettings;
    },
    getLocales: () =>
      tags.map((languageTag) => {
        const [languageCode, regionCode = null] = languageTag.split('-');
        return { languageTag, languageCode, regionCode, currencyCode: null };
      }),
    getCalendars: () => [
      { uses24hourClock: null, firstWeekday: null, ...calendar },
    ],
  };
});
