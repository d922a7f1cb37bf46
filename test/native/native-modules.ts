import { jest } from "@jest/globals";
import "expo-router/testing-library";

// Native modules that jest-expo does not implement. Everything above them is the code that ships.
jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: async () =>
    jest
      .requireActual<typeof import("../support/sqlite-database")>("../support/sqlite-database")
      .openSqliteDatabase(),
}));

jest.mock("expo-crypto", () => ({
  getRandomValues: jest.requireActual<typeof import("node:crypto")>("node:crypto").randomFillSync,
}));

jest.mock("expo-application", () => ({
  getAndroidId: () => "android-id",
  getIosIdForVendorAsync: async () => "vendor-id",
}));

jest.mock("expo-audio", () => ({}));

jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove: () => undefined }) }));

// The test renderer has no layout, and FlashList renders no rows in a viewport of size 0.
jest.mock("@shopify/flash-list", () => ({
  FlashList: jest.requireActual<typeof import("react-native")>("react-native").FlatList,
}));

// The router's testing library mocks Reanimated, on which the real sheet cannot run.
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("./bottom-sheet-mock"));

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
