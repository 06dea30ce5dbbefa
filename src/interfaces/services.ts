import type { ComponentType } from "react";
import type { HostInstance } from "react-native";

import type { Region } from "../domain/locale/region";
import type { EmailDraft } from "../domain/messaging/recipients";
import type { ThemeMode } from "../domain/settings/preferences";
import type { DatabaseService } from "./database";
import type { DatePickerProps } from "./datePicker";
import type {
  DocumentPickerService,
  FileService,
  SharingService,
} from "./files";

/** "closed" does not mean sent: Android does not report that. */
export type ComposerResult = "closed" | "unavailable";

export interface MessagingService {
  composeEmail(draft: EmailDraft): Promise<ComposerResult>;
  composeSms(phoneNumbers: string[], body: string): Promise<ComposerResult>;
  openMailtoUrl(url: string): Promise<ComposerResult>;
}

export interface PrintService {
  /** Resolves when the user cancels, too. */
  printHtml(html: string): Promise<void>;
  sharePdf(html: string, fileName: string): Promise<void>;
}

export type ImageSource = "camera" | "library";

export type ImagePickResult =
  { status: "picked"; uri: string } | { status: "cancelled" | "denied" };

export interface ImageService {
  pickImage(source: ImageSource): Promise<ImagePickResult>;
  /** Returns, once, the image picked while Android had destroyed the activity. */
  takePendingImage(): Promise<ImagePickResult>;
  /** Writes a temporary, centre-cropped JPEG of at most `maxSize` pixels a side. */
  createSquareJpeg(
    uri: string,
    maxSize: number,
  ): Promise<{ uri: string; base64: string }>;
}

export interface SystemService {
  getNow(): Date;
  createId(): string;
  getRegion(): Region;
  openSettings(): Promise<void>;
  /** Themes what the system draws for the app: pickers and the keyboard. */
  applyThemeMode(mode: ThemeMode): void;
  moveAccessibilityFocus(view: HostInstance): void;
  hideSplashScreen(): void;
}

/** Everything the app needs from the device. An entry point passes it to App. */
export interface Services {
  databases: DatabaseService;
  files: FileService;
  sharing: SharingService;
  documentPicker: DocumentPickerService;
  messaging: MessagingService;
  printer: PrintService;
  images: ImageService;
  system: SystemService;
  DatePicker: ComponentType<DatePickerProps>;
}
