<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pagebell preview</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="/page.css" />
    <link rel="stylesheet" href="/phone.css" />
    <link rel="stylesheet" href="/controls.css" />
    <link rel="stylesheet" href="/tray.css" />
  </head>
  <body>
    <div id="root"></div>
    <script>
      // React's development build has warnings, but renders at a third of the speed.
      const isDev = new URLSearchParams(location.search).get('dev') === 'true';
      const script = document.createElement('script');
      script.src = `/dev/preview/index.bundle?platform=web&dev=${isDev}`;
      document.body.append(script);
    </script>
  </body>
</html>
