import {
  COLORS,
  DESKTOP_MIN_WIDTH,
  MIN_TARGET_SIZE,
  NARROW_MAX_WIDTH,
  RADII,
  TYPE_SCALE,
  type Colors,
} from '@portal/domain/design-tokens';

function declareColors(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join('');
}

/** Sizes are in rem, so that they follow the browser's text size. */
function declareFont(size: keyof typeof TYPE_SCALE): string {
  const { fontSize, lineHeight } = TYPE_SCALE[size];
  return `font-size: ${fontSize / 16}rem; line-height: ${lineHeight / 16}rem;`;
}

/** A breakpoint in em follows the browser's text size, so large text gets a narrower layout. */
function convertToEm(pixels: number): string {
  return `${pixels / 16}em`;
}

function minifyCss(css: string): string {
  return css.replace(/\s+/g, ' ').replace(/ ?([{};,]) ?|(:) /g, '$1$2');
}

const ELEMENTS = `
  :root { color-scheme: light dark; scroll-padding-bottom: 80px; ${declareColors(COLORS.light)} }
  @media (prefers-color-scheme: dark) { :root { ${declareColors(COLORS.dark)} } }
  * { box-sizing: border-box; margin: 0; min-width: 0; }
  body {
    display: flex; flex-direction: column; min-height: 100vh; overflow-wrap: break-word;
    background: var(--background); color: var(--text);
    font-family: -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif; ${declareFont('body')}
  }
  main { flex: 1; }
  h1 { ${declareFont('display')} letter-spacing: -.02em; }
  h2, .card h1 { ${declareFont('heading')} }
  h3 { ${declareFont('body')} }
  a { color: inherit; text-decoration: none; }
  a:active, button:active { opacity: .7; }
  button, input, select { font: inherit; }
  :focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }
  header { padding: 8px 0; font-weight: 500; }
  header :focus-visible, .on-brand a:focus-visible { outline-color: var(--accent); }
  footer { padding: 16px 0; border-top: 1px solid var(--border); }
  footer .row { gap: 0 24px; }
  nav a, .link { display: inline-flex; align-items: center; min-height: ${MIN_TARGET_SIZE}px; }
  nav a:hover, .link:hover { text-decoration: underline; }
`;

const LAYOUT = `
  .container { max-width: 1152px; margin: 0 auto; padding: 0 16px; }
  .page { display: grid; gap: 32px; padding: 16px 16px 48px; }
  .stack { display: grid; gap: 12px; align-content: start; }
  .row { display: flex; flex-wrap: wrap; align-items: center; gap: 4px; }
  .spread { justify-content: space-between; }
  .media { display: flex; gap: 12px; }
  .grid { display: grid; gap: 12px; }
  .desktop-only { display: none; }
  .job, .page > * + *, footer { content-visibility: auto; contain-intrinsic-height: auto 130px; overflow-clip-margin: 8px; }
`;

const COMPONENTS = `
  .on-brand { background: var(--brand); color: var(--onBrand); }
  .logo { gap: 8px; margin-right: auto; font-weight: 700; }
  .muted { color: var(--textMuted); }
  .muted, .small { ${declareFont('small')} }
  .link { color: var(--primary); font-weight: 500; cursor: pointer; }
  .icon, .pattern path { fill: none; stroke: currentColor; stroke-linecap: round; stroke-linejoin: round; }
  .icon { flex: none; width: 24px; height: 24px; stroke-width: 2; color: var(--primary); }
  p .icon { width: 1rem; height: 1rem; vertical-align: -.2rem; }
  .card {
    padding: 16px; border: 1px solid var(--border); border-radius: ${RADII.card}px;
    background: var(--surface); color: var(--text);
  }
  a.card:hover, .chips a:hover { border-color: var(--primary); }
  .button {
    display: inline-flex; align-items: center; justify-content: center; text-align: center;
    min-height: ${MIN_TARGET_SIZE}px; padding: 8px 16px; cursor: pointer; font-weight: 600;
    border: 1px solid transparent; border-radius: ${RADII.control}px;
    background: var(--primary); color: var(--onPrimary);
  }
  .button:hover { filter: brightness(.94); text-decoration: none; }
  .button.secondary { border-color: var(--borderStrong); background: var(--surface); color: var(--text); }
  .button.outline { border-color: #FFF6; background: none; color: inherit; }
  .button.accent { background: var(--accent); color: var(--brand); }
  .avatar {
    position: relative; flex: none; display: grid; place-items: center; overflow: hidden;
    width: 44px; height: 44px; border-radius: ${RADII.control}px; font-size: 16px; font-weight: 700;
    background: var(--primarySoft); color: var(--primary);
  }
  .avatar img { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
  .badge, .age { ${declareFont('caption')} color: var(--textMuted); }
  .badge { padding: 4px 8px; border-radius: ${RADII.small}px; background: var(--surfaceMuted); font-weight: 500; }
  .banner { padding: 12px 16px; border-radius: ${RADII.control}px; background: var(--primarySoft); ${declareFont('small')} }
  .banner.warning { background: var(--warningSoft); color: var(--warning); font-weight: 500; }
  .chips { gap: 8px; }
  .chips a {
    padding: 11px 16px; border: 1px solid var(--border); border-radius: ${RADII.pill}px;
    background: var(--surface); ${declareFont('small')}
  }
  summary.link { display: list-item; padding: 10px 0; }
  .empty { padding: 32px 16px; justify-items: center; text-align: center; }
  .search { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; align-items: end; }
  .search label { display: grid; gap: 4px; font-weight: 500; ${declareFont('small')} }
  .search > :first-child, .search > :nth-child(4) { grid-column: 1 / -1; }
  .search input, .search select {
    width: 100%; min-height: ${MIN_TARGET_SIZE}px; padding: 0 12px; font-weight: 400; ${declareFont('body')}
    border: 1px solid var(--borderStrong); border-radius: ${RADII.control}px;
    background: var(--surface); color: inherit;
  }
  .search select {
    appearance: none; padding-right: 28px; text-overflow: ellipsis;
    background: var(--surface) conic-gradient(from -45deg at bottom, currentColor 90deg, transparent 0)
      right 12px center / 10px 5px no-repeat;
  }
  ::placeholder { color: var(--textMuted); }
  .job { display: flex; flex-direction: column; gap: 8px; }
  .job .media { flex: 1; }
  .age { margin-left: auto; }
`;

const PAGES = `
  .hero { padding: 16px 0 24px; }
  .hero em { color: var(--accent); font-style: normal; }
  .hero .search { margin-top: 8px; }
  .pattern path { stroke-width: 4; }
  .pattern .dim { fill: #FFFFFF14; color: ${COLORS.dark.primary}; }
  .pattern .accent { fill: var(--accent); color: var(--brand); }
  .pattern .bright { fill: var(--onBrand); color: var(--brand); }
  .employers { gap: 16px; padding: 24px; border-radius: ${RADII.card}px; }
  .pay { color: var(--primary); font-weight: 700; }
  .facts { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; padding-top: 12px; border-top: 1px solid var(--border); }
  .prose { white-space: pre-line; }
  .prose * + h2 { margin-top: 12px; }
  .prose ul, .prose ol { padding-left: 1.75em; }
  .prose li + li { margin-top: 4px; }
  .side { display: contents; }
  .actions { position: sticky; bottom: 0; display: flex; gap: 8px; margin: 0 -16px; padding: 12px 16px; border-width: 1px 0; border-radius: 0; }
  .actions a { scroll-margin-bottom: -80px; }
  .actions :first-child { flex: 1; }
`;

const BREAKPOINTS = `
  @media (max-width: ${convertToEm(NARROW_MAX_WIDTH)}) {
    .avatar { display: none; }
    .search, .facts { grid-template-columns: 1fr; }
  }
  @media (min-width: ${convertToEm(700)}) {
    .grid { grid-template-columns: repeat(auto-fill, minmax(18.75rem, 1fr)); gap: 16px; }
    .card h1 { ${declareFont('display')} }
    .pay { ${declareFont('heading')} }
    .search { display: flex; }
    .search label { flex: 1; }
    .search label:first-child { flex: 1.8; }
    .facts { grid-template-columns: repeat(3, 1fr); }
    .more { justify-self: center; min-width: 240px; }
  }
  @media (min-width: ${convertToEm(DESKTOP_MIN_WIDTH)}) {
    .desktop-only { display: inline-flex; }
    header .row { gap: 24px; }
    .page { gap: 48px; padding-top: 32px; }
    .hero { padding: 40px 0 56px; }
    .hero .container { display: grid; grid-template-columns: 1fr 340px; gap: 80px; align-items: center; }
    .hero h1 { font-size: 3.5rem; line-height: 1.08; }
    .hero em { display: block; }
    .hero p { margin: 4px 0 8px; ${declareFont('heading')} }
    .halves { grid-template-columns: 1fr 1fr; gap: 48px; }
    .employers { padding: 40px; }
    .detail { grid-template-columns: 1fr 340px; gap: 24px; align-items: start; }
    .side { position: sticky; top: 16px; display: grid; gap: 12px; }
    .detail article .card, .overview { padding: 24px; }
    .actions { position: static; order: -1; margin: 0; padding: 16px; border-width: 1px; border-radius: ${RADII.card}px; }
  }
`;

/** Every page has this inline, so that one response is enough to show it. */
export const STYLESHEET = minifyCss(ELEMENTS + LAYOUT + COMPONENTS + PAGES + BREAKPOINTS);
