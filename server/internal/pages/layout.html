<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="color-scheme" content="light dark" />
    <meta property="og:site_name" content="Firnline" />
    <meta property="og:title" content="{{.Title}}" />
    <title>{{.Title}} · Firnline</title>
    <style>
      /* layout.css */
    </style>
  </head>
  <body>
    <header>
      <svg viewBox="0 0 640 120" preserveAspectRatio="xMidYMax slice" aria-hidden="true">
        <path fill="#f7fafc" d="M250 104l58-36 22-6 40-44 14 14 42 34 20 8 52 30z" />
        <path fill="#a9bed3" d="M370 18l14 14 42 34 20 8 52 30H384l-8-30 4-22z" />
        <path fill="#7aa5b5" d="M0 92l70-14 80 12 90-8 90 14 110-6 100-12 100 10v32H0z" />
        <path fill="#2c5560" d="M0 108l90-10 110 8 80-8 110 12 120-8 130 6v12H0z" />
      </svg>
      <p>Firnline</p>
    </header>
    <main>
      <h1>{{.Title}}</h1>
      {{template "content" .Content}}
    </main>
  </body>
</html>
