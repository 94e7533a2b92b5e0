<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Upfold</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
      }
      html {
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
        overflow: hidden;
      }
      #root * {
        scrollbar-width: none;
      }
      #dev-panel {
        display: none;
        position: fixed;
        inset: 0 0 0 auto;
        z-index: 10000;
        box-sizing: border-box;
        width: 320px;
        padding: 8px;
        overflow-y: auto;
        color-scheme: dark;
        background: #202124;
        color: #e8eaed;
        font:
          13px/1.5 system-ui,
          sans-serif;
      }
      #dev-panel.forced {
        display: block;
      }
      #dev-panel fieldset {
        display: flex;
        flex-wrap: wrap;
        gap: 4px;
        min-width: 0;
        margin: 0 0 6px;
        border: 1px solid #4a4d52;
      }
      #dev-panel label {
        display: flex;
        justify-content: space-between;
        width: 100%;
      }
      #dev-panel pre {
        width: 100%;
        max-height: 76px;
        margin: 0;
        overflow: auto;
        font-size: 11px;
      }
      /* On a desktop the body is a phone. The transform keeps modals, which are fixed to the body, inside it. */
      @media (min-width: 1000px) and (min-height: 560px) and (pointer: fine) {
        html {
          display: grid;
          place-items: center;
          background: #34363a;
        }
        body {
          width: 390px;
          height: min(844px, 100vh);
          transform: translateX(-172px);
        }
        #dev-panel {
          display: block;
          right: -344px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
