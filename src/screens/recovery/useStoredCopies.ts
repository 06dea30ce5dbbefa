import { useCallback, useEffect, useState } from "react";

import { listArchivedGenerations } from "../../actions/generations";
import { listSafetyCopies } from "../../actions/safetyCopies";
import type { SafetyCopy } from "../../domain/backup/safetyCopy";
import { useServices } from "../../provider/servicesContext";

interface StoredCopies {
  status: "loading" | "ready" | "failed";
  safetyCopies: SafetyCopy[];
  archivedGenerations: number[];
}

const NO_COPIES = { safetyCopies: [], archivedGenerations: [] };

/** Lists the copies on disk, and again whenever `reloadCopies` is called. */
export function useStoredCopies() {
  const services = useServices();
  const [copies, setCopies] = useState<StoredCopies>({
    status: "loading",
    ...NO_COPIES,
  });

  const reloadCopies = useCallback(() => {
    Promise.all([
      listSafetyCopies(services),
      listArchivedGenerations(services),
    ]).then(
      ([safetyCopies, archivedGenerations]) =>
        setCopies({ status: "ready", safetyCopies, archivedGenerations }),
      () => setCopies({ status: "failed", ...NO_COPIES }),
    );
  }, [services]);

  useEffect(reloadCopies, [reloadCopies]);
  return { ...copies, reloadCopies };
}
