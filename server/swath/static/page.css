@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 400 500;
  font-display: swap;
  src: url('fonts/PlusJakartaSans-Medium.ttf');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 600 800;
  font-display: swap;
  src: url('fonts/PlusJakartaSans-ExtraBold.ttf');
}
:root {
  --primary: #0c3b2e;
  --primary-tint: #e3eee8;
  --accent: #f5a623;
  --accent-on-dark: #ffc861;
  --on-accent: #08291f;
  --page: #f4f7f5;
  --card: #ffffff;
  --border: #e6ece8;
  --text: #10241d;
  --text-secondary: #475569;
  --text-on-dark: #d3e3db;
  --column-width: 480px;
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    500 1rem/1.5 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.2;
}
h2 {
  font-size: 1.125rem;
}
.column {
  max-width: var(--column-width);
  margin-inline: auto;
  padding-inline: 16px;
}
.page-header {
  padding-block: 28px 64px;
  color: #ffffff;
  background:
    radial-gradient(circle at 100% 0, #f5a62347, transparent 280px),
    linear-gradient(150deg, #0c3b2e, #17573f, #08291f);
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 28px;
  font-size: 1.25rem;
  font-weight: 800;
}
main.column {
  display: grid;
  gap: 12px;
  margin-top: -36px;
  padding-bottom: 32px;
}
.card {
  display: grid;
  gap: 14px;
  padding: 18px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--card);
}
.secondary {
  color: var(--text-secondary);
}
.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 13px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 800;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  transform: scale(0.97);
}
.button.outlined {
  border: 2px solid var(--primary);
  background: none;
  color: var(--primary);
}
.code {
  padding: 14px 8px;
  border-radius: 13px;
  background: var(--primary-tint);
  font-size: 0.9375rem;
  text-align: center;
  -webkit-user-select: all;
  user-select: all;
}
.footnote {
  padding: 8px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  text-align: center;
}
