import type { PaymentMethod, SessionStatus } from "../../domain/records/types";
import type { IconName } from "./Icon";

export const STATUS_STYLES: Record<
  SessionStatus,
  { icon: IconName; backgroundClass: string }
> = {
  scheduled: { icon: "clock-outline", backgroundClass: "bg-scheduled" },
  attended: { icon: "check", backgroundClass: "bg-attended" },
  absent: { icon: "close", backgroundClass: "bg-absent" },
  cancelled: { icon: "cancel", backgroundClass: "bg-cancelled" },
};

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: "cash",
  transfer: "bank-outline",
  card: "credit-card-outline",
  other: "dots-horizontal",
};
