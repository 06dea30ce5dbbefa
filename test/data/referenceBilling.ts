// A naive implementation of the billing rules that shares no code with src/.

function calculateCharge(session, student) {
  const applicableRates = (student.rateHistory ?? []).filter(
    (rate) => rate.lastDate >= session.date,
  );
  applicableRates.sort((left, right) =>
    left.lastDate.localeCompare(right.lastDate),
  );
  let { amount, unit } = applicableRates[0] ?? {
    amount: student.defaultRate,
    unit: student.rateUnit,
  };
  if (session.rateOverride !== undefined) {
    amount = session.rateOverride;
    unit = session.rateOverrideUnit ?? unit;
  }
  return unit === "session"
    ? amount
    : Number((BigInt(amount) * BigInt(session.durationMin) + 30n) / 60n);
}

export function calculateReferenceTotals(dataset, includesRecord) {
  const totals = {
    received: 0,
    billed: 0,
    missedFees: 0,
    extraCharges: 0,
    discounts: 0,
  };
  for (const session of dataset.sessions.filter(includesRecord)) {
    const student = dataset.students.find(({ id }) => id === session.studentId);
    if (session.status === "attended")
      totals.billed += calculateCharge(session, student);
    if (["absent", "cancelled"].includes(session.status))
      totals.missedFees += session.missedFee ?? 0;
  }
  for (const payment of dataset.payments.filter(includesRecord))
    totals.received += payment.amount;
  for (const { kind, amount } of dataset.adjustments.filter(includesRecord)) {
    totals[kind === "charge" ? "extraCharges" : "discounts"] += amount;
  }
  return totals;
}

export function calculateReferenceBalance(
  dataset,
  studentId,
  lastDate = "9999-12-31",
) {
  const totals = calculateReferenceTotals(
    dataset,
    (record) => record.studentId === studentId && record.date <= lastDate,
  );
  return (
    totals.billed +
    totals.missedFees +
    totals.extraCharges -
    totals.discounts -
    totals.received
  );
}
