<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- After a failed request the Firestore SDK loads an image from google.com to test the network. -->
    <meta http-equiv="Content-Security-Policy" content="img-src 'self' blob: data: http://127.0.0.1:*" />
    <title>Footing</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/assets/node_modules/@fontsource-variable/inter/opsz.css" />
    <link rel="stylesheet" href="/device.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true">
      <svg
        width="72"
        height="12"
        viewBox="0 0 72 12"
        fill="none"
        stroke="currentColor"
        stroke-linecap="round"
      >
        <path stroke-width="3" d="M1.5 10V9M6 10V7M10.5 10V4.5M15 10V2" />
        <path stroke-width="2" d="M25 4.5a9.5 9.5 0 0 1 13 0M28 7.5a5 5 0 0 1 7 0M31.4 10.5h.2" />
        <rect x="46.5" y=".5" width="22" height="11" rx="3.5" opacity=".5" />
        <rect x="48.5" y="2.5" width="18" height="7" rx="1.5" fill="currentColor" />
        <path d="M70.5 4.5v3" opacity=".5" />
      </svg>
    </div>
    <div class="home-indicator" aria-hidden="true"></div>
    <script src="/serviceAddresses.js"></script>
    <script>
      async function showBuildError() {
        const { message } = await (await fetch('/app.js')).json();
        const output = Object.assign(document.createElement('pre'), { className: 'build-error' });
        output.textContent = message.replace(/\u001b\[[\d;]*m/g, '');
        document.getElementById('root').append(output);
      }
    </script>
    <script src="/app.js" onerror="showBuildError()"></script>
  </body>
</html>
