import amount from "./amount.json";
import backup from "./backup.json";
import cash from "./cash.json";
import collect from "./collect.json";
import common from "./common.json";
import dashboard from "./dashboard.json";
import drawer from "./drawer.json";
import entries from "./entries.json";
import history from "./history.json";
import lock from "./lock.json";
import notes from "./notes.json";
import parties from "./parties.json";
import phone from "./phone.json";
import reports from "./reports.json";
import rules from "./rules.json";
import settings from "./settings.json";
import sheets from "./sheets.json";
import shop from "./shop.json";
import storage from "./storage.json";
import tidy from "./tidy.json";
import time from "./time.json";

export const en = {
  amount,
  backup,
  cash,
  collect,
  common,
  dashboard,
  drawer,
  entries,
  history,
  lock,
  notes,
  parties,
  phone,
  reports,
  rules,
  settings,
  sheets,
  shop,
  storage,
  tidy,
  time,
};
