import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { App } from "./src/App";
import { phoneServices } from "./src/services/phoneServices";

// The splash screen stays until the stored theme and records are loaded.
void preventAutoHideAsync();

registerRootComponent(() => createElement(App, { services: phoneServices }));
