import { registerRootComponent } from "expo";
import { App } from "./app/App";
import "./global.css";
import "./lib/backup/task";
import { openEarly } from "./lib/db/core";
import { afterDatabaseStarts } from "./lib/device/database-files";
import { webApp } from "./lib/device/web-app";

openEarly();
webApp?.start();
afterDatabaseStarts(() => registerRootComponent(App));
