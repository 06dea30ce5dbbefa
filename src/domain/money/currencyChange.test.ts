import {
  buildAdjustment,
  buildPayment,
  buildSession,
  buildStudent,
  buildThreeStudents,
} from "../../../test/builders";
import { applyPlan, buildRecords } from "../../../test/domainSupport";
import { listRoundingDifferences, planCurrencyChange } from "./currencyChange";

const changeCurrency = (overrides, currency) =>
  applyPlan(buildRecords(overrides), (records) =>
    planCurrencyChange(records, currency),
  );

test.each([
  ["JPY", 40],
  ["EUR", 4000],
  ["KWD", 40_000],
])(
  "every amount of 40.00 USD keeps its face value in %s",
  (currency, amount) => {
    const result = changeCurrency(
      {
        students: [
          buildStudent({
            rateHistory: [
              { amount: 4000, unit: "hour", lastDate: "2026-12-31" },
            ],
          }),
        ],
        sessions: [
          buildSession({
            status: "absent",
            rateOverride: 4000,
            missedFee: 4000,
          }),
        ],
        payments: [buildPayment()],
        adjustments: [buildAdjustment({ amount: 4000 })],
      },
      currency,
    );
    expect(result).toMatchObject({
      settings: { currency },
      students: [{ defaultRate: amount, rateHistory: [{ amount }] }],
      sessions: [{ rateOverride: amount, missedFee: amount }],
      payments: [{ amount }],
      adjustments: [{ amount }],
    });
  },
);

test("a payment is never rounded to 0", () => {
  expect(
    changeCurrency({ payments: [buildPayment({ amount: 20 })] }, "JPY")
      .payments[0].amount,
  ).toBe(1);
});

test("only balances that rounding alters are listed", () => {
  const records = buildRecords({
    students: buildThreeStudents({ defaultRate: 4050 }),
    sessions: [
      buildSession({ status: "attended" }),
      buildSession({ studentId: "teo", status: "attended" }),
    ],
  });
  expect(listRoundingDifferences(records, "JPY")).toMatchObject([
    { student: { id: "noor" }, before: 4050, after: 41 },
  ]);
});
