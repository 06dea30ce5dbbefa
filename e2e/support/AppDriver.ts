import { readFile } from "node:fs/promises";

import { expect, type Page } from "@playwright/test";

import { buildBackup } from "../../test/builders";

/** Wednesday 2027-03-10, 12:00 in New York. */
export const DEFAULT_INSTANT = "2027-03-10T12:00:00-05:00";

/** Operates the app through accessible roles and names, as a user would. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly serverUrl: string,
  ) {}

  async open({ path = "/", instant = DEFAULT_INSTANT } = {}) {
    await this.page.clock.setSystemTime(instant);
    await this.page.goto(this.serverUrl + path);
    await expect(this.page.getByRole("tablist")).toBeVisible();
  }

  getButton(name) {
    return this.page.getByRole("button", { name, exact: true });
  }

  getGroup(name) {
    return this.page.getByRole("group", { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getInput(label) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator("input:visible, textarea:visible"));
  }

  get dialog() {
    return this.page.getByRole("dialog");
  }

  get notice() {
    return this.page.getByRole("status");
  }

  get printedPage() {
    return this.page.frameLocator("#print-frame").locator("body");
  }

  getDraftField(name) {
    return this.page
      .getByRole("dialog", { name: "Message draft" })
      .locator(`[data-field="${name}"]`);
  }

  async tapControl(role, name) {
    await this.page.getByRole(role, { name, exact: true }).click();
  }

  tapButton(name) {
    return this.tapControl("button", name);
  }

  selectOption(name) {
    return this.tapControl("radio", name);
  }

  toggleCheckbox(name) {
    return this.tapControl("checkbox", name);
  }

  openTab(name) {
    return this.tapControl("tab", name);
  }

  async openStudent(name) {
    await this.tapButton(new RegExp(`^${name}`));
  }

  async openMoreItem(name) {
    await this.openTab("More");
    await this.tapButton(new RegExp(`^${name}`));
  }

  async selectStudent(name) {
    await this.tapButton(/^Student: /);
    await this.selectOption(new RegExp(`^${name}`));
  }

  async fillInputs(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.getInput(label).fill(value);
  }

  async submitForm(valuesByLabel = {}) {
    await this.fillInputs(valuesByLabel);
    await this.tapButton("Save");
  }

  async addStudent(valuesByLabel) {
    await this.tapButton("Add student");
    await this.submitForm(valuesByLabel);
    await expect(this.getButton("Edit")).toBeVisible();
  }

  async copyWeek(weekCount) {
    await this.tapButton("Copy this week…");
    await this.fillInputs({ "Number of weeks": String(weekCount) });
    await this.tapButton("Copy");
  }

  async chooseFile(
    buttonName,
    content,
    { name = "backup.json", mimeType = "application/json" } = {},
  ) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.tapButton(buttonName),
    ]);
    await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
  }

  /** Restores `content` on the empty Students screen. */
  async restoreFile(content, fileOptions = {}) {
    await this.chooseFile("Restore a backup", content, fileOptions);
    await this.tapButton("Replace all data");
    await expect(this.notice).toHaveText("Backup imported");
  }

  seedRecords(dataset = {}) {
    return this.restoreFile(JSON.stringify(buildBackup(dataset)));
  }

  async downloadFile(buttonName) {
    const [download] = await Promise.all([
      this.page.waitForEvent("download"),
      this.tapButton(buttonName),
    ]);
    return {
      name: download.suggestedFilename(),
      bytes: await readFile(await download.path()),
    };
  }

  /** Exports the database from any tab and returns the parsed file. */
  async exportRecords() {
    await this.openTab("More");
    const { bytes } = await this.downloadFile(/^Export database/);
    return JSON.parse(bytes.toString());
  }
}
