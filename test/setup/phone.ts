import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-community/datetimepicker", () =>
  jest.requireActual("../fakes/dateTimePicker"),
);
jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// FlashList's own jestSetup replaces the component with an export that does not exist.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual(
    "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// React Native provides these globals; its Jest preset does not.
globalThis.requestIdleCallback = (callback) => setTimeout(callback);
globalThis.cancelIdleCallback = (handle) => clearTimeout(handle);

afterEach(() => jest.clearAllMocks());
