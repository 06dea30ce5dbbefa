import { useEffect, useState } from "react";

import { App } from "../../src/App";
import type { Services } from "../../src/interfaces/services";
import { createBrowserServices } from "./browserServices";
import { acquireStorageLock } from "./storageLock";

export function BrowserApp() {
  const [services, setServices] = useState<Services>();
  const [isWaitingForLock, setIsWaitingForLock] = useState(false);

  useEffect(() => {
    const isSample = new URLSearchParams(location.search).has("sample");
    void acquireStorageLock(() => setIsWaitingForLock(true))
      .then(() => createBrowserServices(isSample))
      .then(setServices);
  }, []);

  if (services) return <App services={services} />;
  return (
    isWaitingForLock && (
      <p className="lock-message">
        Chalktally is open in another tab. Close that tab to continue here.
      </p>
    )
  );
}
