<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>매물 분석기</title>
    <link rel="icon" href="../src/assets/icon.svg" />
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./main.js"></script>
  </body>
</html>
