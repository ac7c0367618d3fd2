<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Signed in</title>
  </head>
  <body>
    <p>Signed in. Returning to the preview…</p>
    <script>
      window.opener.postMessage(location.href, location.origin);
    </script>
  </body>
</html>
