import type { Services } from "../interfaces/services";
import { createRequiredContext } from "./createRequiredContext";

export const [ServicesContext, useServices] =
  createRequiredContext<Services>("ServicesContext");
