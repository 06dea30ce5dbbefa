import type { DatabaseService } from "../../src/interfaces/database";
import type { SharingService } from "../../src/interfaces/files";
import type { Services, SystemService } from "../../src/interfaces/services";
import { phoneServices } from "../../src/services/phoneServices";
import { seedSampleStorage } from "../sample/seedSampleStorage";
import { BrowserDatePicker } from "./BrowserDatePicker";
import { createBrowserFiles } from "./browserFiles";
import { browserMessaging } from "./browserMessaging";
import { browserPrinter } from "./browserPrinter";

const browserSharing: SharingService = {
  async shareFile(uri, { name }) {
    Object.assign(document.createElement("a"), {
      href: uri,
      download: name,
    }).click();
  },
};

const browserSystem: SystemService = {
  ...phoneServices.system,
  openSettings: async () =>
    alert("On a phone, this opens the system settings."),
  applyThemeMode(mode) {
    document.documentElement.style.colorScheme =
      mode === "system" ? "light dark" : mode;
  },
  moveAccessibilityFocus(view) {
    // Keyboard focus stays in an input that the dialog has focused itself.
    if (!document.activeElement?.matches("[role=dialog] :is(input, textarea)"))
      view.focus();
  },
};

function prefixDatabaseNames(
  databases: DatabaseService,
  prefix: string,
): DatabaseService {
  return {
    open: (name) => databases.open(prefix + name),
    remove: (name) => databases.remove(prefix + name),
  };
}

/** Keeps each phone service that works in a browser and replaces the others. */
export async function createBrowserServices(
  isSample: boolean,
): Promise<Services> {
  const storagePrefix = isSample ? "sample-" : "";
  const services: Services = {
    ...phoneServices,
    databases: prefixDatabaseNames(phoneServices.databases, storagePrefix),
    files: await createBrowserFiles(`${storagePrefix}chalktally-files`),
    sharing: browserSharing,
    messaging: browserMessaging,
    printer: browserPrinter,
    system: browserSystem,
    DatePicker: BrowserDatePicker,
  };
  if (isSample) await seedSampleStorage(services);
  return services;
}
