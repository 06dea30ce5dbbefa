import { sqliteDatabaseService } from "../../src/services/sqliteDatabase";
import {
  buildAdjustment,
  buildDataset,
  buildPayment,
  buildSession,
  buildStudent,
} from "../builders";
import { createMemoryStore } from "../fakes/memoryStore";

describe.each([
  ["in-memory store", async () => createMemoryStore()],
  ["SQLite store", () => sqliteDatabaseService.open("contract.db")],
])("%s", (_name, openStore) => {
  const session = buildSession();
  const dataset = buildDataset({
    sessions: [session],
    payments: [buildPayment()],
    adjustments: [buildAdjustment()],
  });

  async function openSeededStore() {
    const store = await openStore();
    await store.replaceAll(dataset);
    return store;
  }

  test("loads undefined before the first write", async () => {
    expect(await (await openStore()).load()).toBeUndefined();
  });

  test("loads what replaceAll stored", async () => {
    expect(await (await openSeededStore()).load()).toEqual(dataset);
  });

  test("replaceAll removes all previous records", async () => {
    const store = await openSeededStore();
    const replacement = buildDataset({
      students: [buildStudent({ id: "other" })],
    });
    await store.replaceAll(replacement);
    expect(await store.load()).toEqual(replacement);
  });

  test("a failed replaceAll keeps the previous records", async () => {
    const store = await openSeededStore();
    const unserializable = buildDataset({
      payments: [buildPayment({ amount: 1n })],
    });
    await expect(store.replaceAll(unserializable)).rejects.toThrow();
    expect(await store.load()).toEqual(dataset);
  });

  test("save updates the record with the same id", async () => {
    const store = await openSeededStore();
    const updated = { ...session, status: "attended" };
    await store.transaction(() => store.save("sessions", updated));
    expect((await store.load()).sessions).toEqual([updated]);
  });

  test("save replaces the view range", async () => {
    const store = await openSeededStore();
    await store.transaction(() => store.save("viewRange", { weekdays: [1] }));
    expect((await store.load()).viewRange).toEqual({ weekdays: [1] });
  });

  test("remove deletes only the record with that id", async () => {
    const store = await openSeededStore();
    await store.transaction(() => store.remove(session.id));
    expect(await store.load()).toEqual({ ...dataset, sessions: [] });
  });

  test("a transaction whose callback throws writes nothing", async () => {
    const store = await openSeededStore();
    const transaction = store.transaction(() => {
      store.remove(session.id);
      throw new Error("aborted");
    });
    await expect(transaction).rejects.toThrow("aborted");
    expect(await store.load()).toEqual(dataset);
  });

  test("save outside of a transaction throws", async () => {
    const store = await openSeededStore();
    expect(() => store.save("sessions", session)).toThrow(
      "inside transaction()",
    );
  });

  test("concurrent transactions all commit", async () => {
    const store = await openSeededStore();
    await Promise.all(
      Array.from({ length: 10 }, () =>
        store.transaction(() => store.save("sessions", buildSession())),
      ),
    );
    expect((await store.load()).sessions).toHaveLength(11);
  });

  describe.each([
    "a\0b",
    "'; DROP TABLE records; --",
    '"\\',
    "😀 نور",
    "\ud800",
    "settings",
  ])("with the text %j", (text) => {
    const record = buildSession({ id: text, note: text });

    test("round-trips a record", async () => {
      const store = await openSeededStore();
      await store.transaction(() => store.save("sessions", record));
      expect(await store.load()).toEqual({
        ...dataset,
        sessions: [session, record],
      });
    });

    test("removes a record by id", async () => {
      const store = await openSeededStore();
      await store.transaction(() => store.save("sessions", record));
      await store.transaction(() => store.remove(text));
      expect(await store.load()).toEqual(dataset);
    });
  });
});
