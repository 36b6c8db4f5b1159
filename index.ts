import { registerRootComponent } from "expo";
import { App } from "./app/App";
import "./global.css";
import "./lib/backup/task";
import { openEarly } from "./lib/db/core";
import { afterDatabaseStarts } from "./lib/device/database-files";

openEarly();
afterDatabaseStarts(() => registerRootComponent(App));
