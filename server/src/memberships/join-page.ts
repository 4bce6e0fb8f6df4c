import { htmlEscape } from 'escape-goat';

const STYLES = `
  body { display: grid; place-items: center; min-height: 100svh; margin: 0; color: #fff;
    background: radial-gradient(circle at 50% 25%, #2e1160, #05000a 60%);
    font: 15px/1.4 system-ui, sans-serif; text-align: center }
  main { box-sizing: border-box; width: 100%; max-width: 390px; padding: 20px }
  h1 { margin: 20px 0 8px; font-size: 30px; font-weight: 800; line-height: 1.2 }
  p { margin: 0; color: #a79bb8 }
  .code { margin: 24px 0 12px; padding: 16px; border: 1px solid #5b1f7d; border-radius: 20px;
    background: #0e0618; color: #ffb444; font-size: 34px; font-weight: 800;
    letter-spacing: 0.2em; text-indent: 0.2em; user-select: all }
  a { display: block; margin-bottom: 20px; padding: 15px; border-radius: 27px; background: #8b3dff;
    color: #fff; font-size: 17px; font-weight: 700; text-decoration: none }`;

const BRAND_MARK = `
  <svg width="96" height="96" viewBox="0 0 100 100" aria-hidden="true">
    <circle cx="50" cy="50" r="50" fill="#8b3dff"/>
    <circle cx="50" cy="50" r="44" fill="none" stroke="#fff" stroke-width="12" pathLength="18" stroke-dasharray="1 2"/>
    <circle cx="50" cy="50" r="30" fill="#1a0b2e" stroke="#ffb444" stroke-width="2"/>
    <path fill="#ffb444" d="M50 33c-5 8-15 13-15 21 0 7 9 9 13 4 0 4-2 6-4 8h12c-2-2-4-4-4-8 4 5 13 3 13-4 0-8-10-13-15-21z"/>
  </svg>`;

function renderDocument(contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>Join a poker league on Homefelt</title>
    <style>${STYLES}</style>
  </head>
  <body><main>${BRAND_MARK}${contentHtml}</main></body>
</html>`;
}

export function renderJoinPage(inviteCode: string): string {
  return renderDocument(htmlEscape`
    <h1>You’re invited</h1>
    <p>Take a seat in a home poker league.</p>
    <p class="code">${inviteCode}</p>
    <a href="homefelt://join/${inviteCode}">Open in Homefelt</a>
    <p>No app yet? Install Homefelt, tap “Join by code” and enter the code above.</p>`);
}

export function renderBrokenLinkPage(): string {
  return renderDocument(`
    <h1>This link is incomplete</h1>
    <p>Ask your commissioner to send the invite again.</p>`);
}
