import { registerRootComponent } from "expo";
import { App } from "./app/App";
import "./global.css";
import "./lib/backup/task";

registerRootComponent(App);
