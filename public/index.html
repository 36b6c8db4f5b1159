<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta httpEquiv="X-UA-Compatible" content="IE=edge" />
    <!-- Without interactive-widget, Android's keyboard lies over the page, and over Save. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, shrink-to-fit=no, interactive-widget=resizes-content"
    />
    <meta name="theme-color" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/apple.png" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      /* These styles make the body full-height */
      html,
      body {
        height: 100%;
      }
      /* These styles disable body scrolling if you are using <ScrollView> */
      body {
        overflow: hidden;
      }
      /* These styles make the root element full-height */
      #root {
        display: flex;
        height: 100%;
        flex: 1;
      }
      /* React Native's defaults, for components/ui/primitives.web.tsx. Tailwind's classes come later, and win. */
      .plain-view {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-items: stretch;
        align-content: flex-start;
        min-width: 0;
        min-height: 0;
      }
      /* A positioned box is painted as a layer of its own, so only those that need it are. */
      :where(.plain-view:has(> .absolute)) {
        position: relative;
      }
      .plain-text {
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      .plain-button {
        text-align: inherit;
        touch-action: manipulation;
      }
    </style>
    <script>
      // Claims the database's files while the app's code is still on its way. lib/device/database-files.web.ts waits for it.
      {
        // This tab keeps the lock until it closes.
        const locked = new Promise((resolve) =>
          navigator.locks.request("ledger", () => new Promise(() => resolve())),
        );
        const worker = new Worker("/prepare-pool.js");
        const prepared = new Promise((resolve) => {
          worker.onmessage = worker.onerror = () => resolve(worker.terminate());
        });
        locked.then(() => worker.postMessage("prepare"));
        window.databaseFiles = { locked, prepared };
      }
    </script>
  </head>

  <body>
    <div id="root"></div>
  </body>
</html>
