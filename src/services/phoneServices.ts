import type { Services } from "../interfaces/services";
import { documentPickerService } from "./documentPickerService";
import { fileService } from "./fileService";
import { imageService } from "./imageService";
import { messagingService } from "./messagingService";
import { NativeDatePicker } from "./NativeDatePicker";
import { printService } from "./printService";
import { sharingService } from "./sharingService";
import { sqliteDatabaseService } from "./sqliteDatabase";
import { systemService } from "./systemService";

export const phoneServices: Services = {
  databases: sqliteDatabaseService,
  files: fileService,
  sharing: sharingService,
  documentPicker: documentPickerService,
  messaging: messagingService,
  printer: printService,
  images: imageService,
  system: systemService,
  DatePicker: NativeDatePicker,
};
