import type { BrowserContext, Page } from "@playwright/test";
import { FirebaseStandIn } from "./firebase";

/** Has the stand-in answer every https request of a page. Give two pages one stand-in, and they share a database. */
export async function routeFirebase(browser: Page | BrowserContext, firebase = new FirebaseStandIn()) {
  await browser.route(/^https:/, async (route) => {
    const request = route.request();
    const answer = await firebase.answer(
      request.method(),
      request.url(),
      request.postData(),
      request.headers(),
    );
    return answer ? route.fulfill(answer) : route.abort("internetdisconnected");
  });
  return firebase;
}
