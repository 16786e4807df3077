:root {
  --background: #f4f3f2; --surface: #fff; --border: #00000014; --text: #141517; --secondary: #66686c;
  --accent: #1f6378; --on-accent: #fff; --accent-tint: #e1edf0; --summary: #17252b; --sky: #b9dbe9;
  --danger: #b3261e; --danger-tint: #fbe9e7; --warning: #8a5200; --warning-tint: #fcf0dc; --success: #276b47; --success-tint: #e3f1e8;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #161618; --surface: #242426; --border: #ffffff1a; --text: #f5f5f6; --secondary: #a1a3a8;
    --accent: #7cc3d8; --on-accent: #0c2129; --accent-tint: #1c333b; --summary: #1e3038; --sky: #1c333b;
    --danger: #ff9c92; --danger-tint: #3d2220; --warning: #f2bc66; --warning-tint: #3a2d17; --success: #85d1a4; --success-tint: #1d3327;
  }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 1rem/1.4 'DM Sans', system-ui, sans-serif; overflow-wrap: anywhere; }
header { position: relative; background: var(--sky); }
header svg { display: block; width: 100%; max-width: 640px; height: 104px; margin: auto; }
header p { position: absolute; inset: 14px 0 auto; max-width: 640px; margin: auto; padding: 0 16px; font-weight: 700; font-size: 1.125rem; }
main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; max-width: 640px; margin: auto; padding: 20px 16px 48px; }
h1 { font-size: 1.75rem; line-height: 1.2; letter-spacing: -0.02em; }
h2 { display: flex; justify-content: space-between; gap: 12px; margin: 12px 4px -4px; color: var(--secondary); font-size: 0.75rem; font-weight: 600; letter-spacing: 0.06em; text-transform: uppercase; }
a { color: var(--accent); }
a[href^='tel:'] { display: inline-block; padding: 4px 0; }
small, .secondary { color: var(--secondary); }
small { display: block; font-size: 0.8125rem; }
.figure, .rows data, h2 data { font-family: 'DM Mono', ui-monospace, monospace; letter-spacing: 0; text-transform: none; white-space: nowrap; }
.multiline { white-space: pre-line; }
.card, .notice, .summary, .rows { padding: 16px; border-radius: 16px; background: var(--surface); }
.card > * + *, .card li + li, form > * + * { margin-top: 10px; }
ol.card, ul.card { padding-left: 36px; }
.summary { background: var(--summary); color: #fff; }
.summary small { color: #b8c7cc; }
.summary .figure { font-size: 2rem; }
.notice { background: var(--accent-tint); }
.notice strong { display: block; }
.notice.danger { background: var(--danger-tint); }
.notice.warning { background: var(--warning-tint); }
.notice.success { background: var(--success-tint); }
.danger strong, small.danger { color: var(--danger); }
.warning strong { color: var(--warning); }
.success strong { color: var(--success); }
.rows { padding: 0 16px; list-style: none; }
.rows > * { padding: 12px 0; break-inside: avoid; }
.rows > * + * { border-top: 1px solid var(--border); }
.rows data { float: right; margin-left: 12px; }
dt { color: var(--secondary); font-size: 0.8125rem; }
.button { display: block; width: 100%; padding: 15px 20px; border: 0; border-radius: 26px; background: var(--accent); color: var(--on-accent); font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
.button:active { opacity: 0.8; }
.button.tinted { background: var(--accent-tint); color: var(--accent); }
.button.destructive { background: var(--danger); }
label { display: block; color: var(--secondary); font-size: 0.8125rem; }
input { width: 100%; margin-top: 4px; padding: 13px 14px; border: 1px solid var(--border); border-radius: 12px; background: var(--background); color: var(--text); font: inherit; font-size: 1rem; }
summary { padding: 11px 4px; color: var(--accent); cursor: pointer; }
@media print {
  :root { color-scheme: light; }
  body { background: #fff; font-size: 10pt; }
  header svg, form, details, .button { display: none; }
  header, .summary { background: none; color: inherit; }
  header p { position: static; }
  .summary small { color: inherit; }
  .card, .notice, .summary, .rows { border: 1px solid #999; }
  .rows > * { padding: 4px 0; }
  h2 { break-after: avoid; }
}
