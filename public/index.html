<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <!-- Shown before any script has loaded, so the colours repeat those of constants/theme.ts. -->
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #f8fafc;
        color: #1e293b;
      }
      #root {
        display: flex;
      }
      #splash {
        margin: auto;
        font: 600 16px system-ui;
        text-align: center;
      }
      #splash::before {
        content: '';
        display: block;
        width: 32px;
        height: 32px;
        margin: 0 auto 16px;
        border: 4px solid #3b82f633;
        border-top-color: #3b82f6;
        border-radius: 50%;
        animation: spin 0.8s linear infinite;
      }
      @keyframes spin {
        to {
          transform: rotate(1turn);
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f172a;
          color: #f1f5f9;
          color-scheme: dark;
        }
      }
    </style>
  </head>
  <body>
    <div id="root">
      <div id="splash" role="status">
        Opening Chalkline…
        <noscript><p>Turn on JavaScript in your browser to continue.</p></noscript>
      </div>
    </div>
  </body>
</html>
