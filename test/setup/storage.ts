import { resetStorage } from "../storage";

jest.mock("expo-sqlite", () => jest.requireActual("../fakes/expoSqlite"));
jest.mock("expo-file-system", () =>
  jest.requireActual("../fakes/expoFileSystem"),
);

afterEach(resetStorage);
