import type { BrowserContext, Page } from "@playwright/test";
import { FirebaseStandIn } from "./firebase";

/** Has the stand-in answer every https request of a page. Give two pages one stand-in, and they share a database. */
export async function routeFirebase(browser: Page | BrowserContext, firebase = new FirebaseStandIn()) {
  await browser.route(/^https:/, async (route) => {
    const request = route.request();
    const answer = await firebase.answer(request.method(), request.url(), request.postData());
    if (!answer) return route.abort("internetdisconnected");
    const headers = { "Access-Control-Allow-Origin": "*" };
    return route.fulfill({ ...answer, headers, contentType: "application/json; charset=utf-8" });
  });
  return firebase;
}
