import type { TextColor } from "../typography/AppText";

export function getBalanceColor(balance: number): TextColor {
  if (balance === 0) return "muted";
  return balance > 0 ? "actionText" : "good";
}
