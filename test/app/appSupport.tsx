import { execFileSync } from "node:child_process";

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

import { App } from "../../src/App";
import { NativeDatePicker } from "../../src/services/NativeDatePicker";
import { getOpenPickerProps } from "../fakes/dateTimePicker";
import { closeConnections } from "../fakes/expoSqlite";
import { createTestServices, openSeededWorkspace } from "../workspaceSupport";

/** Longer than a screen transition and the double-tap cooldown. */
const SETTLE_DURATION_MS = 1000;

export const PHONE_CSS = execFileSync(
  process.execPath,
  [require.resolve("tailwindcss/lib/cli"), "--input", "global.css"],
  {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: "utf8",
    stdio: ["ignore", "pipe", "ignore"],
  },
);

beforeEach(() => {
  jest.useFakeTimers();
  // NativeWind's runtime is off under Jest unless it is set up explicitly.
  setupAllComponents();
  registerCSS(PHONE_CSS, { inlineRem: 16 });
});

export async function advanceTime(milliseconds = SETTLE_DURATION_MS) {
  // The first pass completes pending actions; the second runs the timers that their renders start.
  await act(() => jest.advanceTimersByTimeAsync(10));
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function launchApp(services = createTestServices()) {
  closeConnections();
  render(<App services={{ DatePicker: NativeDatePicker, ...services }} />);
  await advanceTime();
  return services;
}

export async function launchSeededApp(overrides, services) {
  await openSeededWorkspace(overrides);
  return launchApp(services);
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export const pressButton = (name) => pressControl("button", name);

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function pickDateTime(label, instant) {
  await pressButton(label);
  await act(async () =>
    getOpenPickerProps().onValueChange({}, new Date(instant)),
  );
}
