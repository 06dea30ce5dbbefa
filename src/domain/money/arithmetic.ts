/** Divides two non-negative integers and rounds half up. */
export function divideHalfUp(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  const quotient = (dividend - remainder) / divisor;
  return remainder * 2 >= divisor ? quotient + 1 : quotient;
}

export function sumBy<T>(
  items: readonly T[],
  getValue: (item: T) => number,
): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function sumAmounts(items: readonly { amount: number }[]): number {
  return sumBy(items, (item) => item.amount);
}
