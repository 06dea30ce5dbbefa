import "./browser/browser.css";

import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";

import { App } from "../src/App";
import { phoneServices } from "../src/services/phoneServices";
import { BrowserApp } from "./browser/BrowserApp";

registerRootComponent(
  Platform.OS === "web"
    ? BrowserApp
    : () => createElement(App, { services: phoneServices }),
);
