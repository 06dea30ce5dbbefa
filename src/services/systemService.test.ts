import { getCalendars } from "expo-localization";

import { systemService } from "./systemService";

jest.mock("expo-localization", () => ({
  Weekday: { SUNDAY: 1 },
  getLocales: () => [
    {
      languageTag: "en-DE",
      languageCode: "en",
      regionCode: "DE",
      decimalSeparator: ",",
      currencyCode: null,
    },
  ],
  getCalendars: jest.fn(),
}));

test.each([
  [1, 0],
  [2, 1],
  [7, 1],
  [null, 1],
])("firstWeekday %s gives week start %i", (firstWeekday, expected) => {
  getCalendars.mockReturnValueOnce([{ firstWeekday }]);
  expect(systemService.getRegion().weekStart).toBe(expected);
});
