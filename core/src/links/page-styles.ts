/** On a screen the document takes the app's look. Printed, it is the paper that the app prints. */
export const PAGE_STYLES = `
[hidden] { display: none !important; }
a { color: inherit; }
.card { margin-top: 22px; }
.card h2 { margin-top: 0; }
@media print { .screen { display: none; } a { text-decoration: none; } }
@media screen {
  :root { color-scheme: dark; }
  body { background: #000; color: #fff; font-size: 1rem; line-height: 1.45; }
  main { max-width: 760px; margin: 0 auto; padding: 20px 20px 48px; }
  .document { display: flex; flex-direction: column; }
  .letterhead { order: -2; flex-wrap: wrap; gap: 16px 32px; margin-top: 24px; border-bottom: 1px solid #1D1D1D; }
  .letterhead .name, .caption, h2, th { font-size: .75rem; letter-spacing: .14em; text-transform: uppercase; }
  .logo { padding: 6px; border-radius: 8px; background: #fff; }
  h1, .headline { font-weight: 800; }
  .headline { order: -1; margin: 22px 0 0; font-size: 1.625rem; line-height: 1.2; }
  .muted, .caption, .terms, .seal, h2, th { color: #A3A3A3; }
  .terms, .seal, .code { font-size: .8125rem; }
  .seal b { color: #fff; }
  td, th, .seal { border-color: #1D1D1D; }
  .mark, .sums .result { border-color: #6A6A6A; }
  .card, #verdict, .headline, div.block { padding: 16px; border: 1px solid #1D1D1D; border-radius: 22px; background: #0B0B0B; }
  #verdict p { margin: 2px 0 0; color: #A3A3A3; font-size: .875rem; }
  .sound { color: #4ADE80; }
  .unsound { color: #F87171; }
  #verdict:has(.unsound) { border-color: #F87171; }
  a.pair, .card > a { min-height: 44px; align-items: center; }
  a.pair > :first-child { flex: initial; }
  a.pair > :last-child { flex: none; }
  td a { display: inline-block; margin: -11px 0; padding: 11px 0; }
  .button { display: block; width: 100%; margin-top: 16px; padding: 15px; border: 1px solid #6A6A6A; border-radius: 18px;
    font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer; }
  button.button { border-color: #fff; background: #fff; color: #000; }
  .button:active { opacity: .7; }
}
@media screen and (max-width: 600px) {
  .letterhead, .parties { flex-direction: column; gap: 16px; }
  .kind { text-align: left; }
  .facts { max-width: none; }
  .sums { width: 100%; }
  .pair { gap: 12px; }
  tr { display: flex; flex-wrap: wrap; justify-content: flex-end; padding: 8px 0; border-bottom: 1px solid #1D1D1D; }
  td, th { flex: 1 0 100%; padding: 0; border: 0; }
  .num { flex: 0 0 auto; min-width: 36%; }
  .num:nth-last-child(3) { min-width: 0; }
  th:not(.num) { position: absolute; clip-path: inset(50%); }
  th:not(.num):has(+ .num) { position: static; clip-path: none; }
}
`;
