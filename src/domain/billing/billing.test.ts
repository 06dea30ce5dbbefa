import {
  buildAdjustment,
  buildInactiveStudent,
  buildPayment,
  buildSession,
  buildSessionsOn,
  buildStudent,
} from "../../../test/builders";
import {
  applyPlan,
  buildRecords,
  getBalanceOf,
  NOW,
} from "../../../test/domainSupport";
import { countPrepaidSessions, listDebtors } from "./balance";
import { getSessionCharge } from "./charges";
import { getQuickPayment, planQuickPayment } from "./payments";

describe("session charge", () => {
  test.each([
    [6000, 90, 9000],
    [4700, 50, 3917],
    [3090, 65, 3348],
  ])(
    "%i per hour for %i minutes is %i",
    (defaultRate, durationMin, expected) => {
      expect(
        getSessionCharge(
          buildSession({ durationMin }),
          buildStudent({ defaultRate, rateUnit: "hour" }),
        ),
      ).toBe(expected);
    },
  );

  test("an override of 0 is free", () => {
    expect(
      getSessionCharge(buildSession({ rateOverride: 0 }), buildStudent()),
    ).toBe(0);
  });

  test.each([
    ["session", 2000],
    [undefined, 3000],
  ])(
    "an override with unit %s on an hourly student gives %i",
    (rateOverrideUnit, expected) => {
      const session = buildSession({
        durationMin: 90,
        rateOverride: 2000,
        rateOverrideUnit,
      });
      expect(
        getSessionCharge(session, buildStudent({ rateUnit: "hour" })),
      ).toBe(expected);
    },
  );
});

describe("balance", () => {
  test("adds charges after rounding each", () => {
    const records = buildRecords({
      students: [buildStudent({ defaultRate: 4700, rateUnit: "hour" })],
      sessions: buildSessionsOn(["2027-03-01", "2027-03-02", "2027-03-03"], {
        durationMin: 50,
        status: "attended",
      }),
    });
    expect(getBalanceOf(records)).toBe(11_751);
  });

  test.each([
    ["scheduled", 0],
    ["attended", 4000],
    ["absent", 1500],
    ["cancelled", 1500],
  ])("a %s session with a stored fee adds %i", (status, expected) => {
    expect(
      getBalanceOf(
        buildRecords({ sessions: [buildSession({ status, missedFee: 1500 })] }),
      ),
    ).toBe(expected);
  });

  test("debtors include inactive students, largest amount first", () => {
    const records = buildRecords({
      students: [buildStudent(), buildInactiveStudent()],
      adjustments: [
        buildAdjustment({ amount: 100 }),
        buildAdjustment({ studentId: "zoe", amount: 200 }),
      ],
    });
    expect(listDebtors(records).map(({ student }) => student.id)).toEqual([
      "zoe",
      "noor",
    ]);
  });

  test("credit covers only whole upcoming sessions", () => {
    const records = buildRecords({
      sessions: buildSessionsOn(["2027-03-15", "2027-03-22", "2027-03-29"]),
      payments: [buildPayment({ amount: 11_000 })],
    });
    expect(countPrepaidSessions(records, buildStudent(), NOW)).toBe(2);
  });
});

describe("quick payment", () => {
  const session = buildSession({ status: "attended" });
  const getOffer = (overrides) =>
    getQuickPayment(
      buildRecords({ sessions: [session], ...overrides }),
      session,
      buildStudent(),
    );

  test("offers the charge if more than that is due", () => {
    expect(getOffer({ adjustments: [buildAdjustment()] })).toEqual({
      amount: 4000,
      method: "cash",
    });
  });

  test("offers the balance, with the last method, if less is due", () => {
    expect(
      getOffer({ payments: [buildPayment({ amount: 1000, method: "card" })] }),
    ).toEqual({ amount: 3000, method: "card" });
  });

  test("offers no more than the largest allowed payment", () => {
    const student = buildStudent({
      defaultRate: 100_000_000,
      rateUnit: "hour",
    });
    const longSession = { ...session, durationMin: 120 };
    const records = buildRecords({
      students: [student],
      sessions: [longSession],
    });
    expect(getQuickPayment(records, longSession, student).amount).toBe(
      100_000_000,
    );
  });

  test("offers nothing if the student is paid up", () => {
    expect(getOffer({ payments: [buildPayment()] })).toBeUndefined();
  });

  test("is dated today and refers to its session", () => {
    const { payments } = applyPlan(
      buildRecords({ sessions: [session] }),
      planQuickPayment(session),
    );
    expect(payments).toMatchObject([{ date: NOW.date, sessionId: session.id }]);
  });

  test("is refused a second time although more is due", () => {
    const { records } = applyPlan(
      buildRecords({ sessions: [session], adjustments: [buildAdjustment()] }),
      planQuickPayment(session),
    );
    expect(() => applyPlan(records, planQuickPayment(session))).toThrow(
      "nothingDue",
    );
  });
});
