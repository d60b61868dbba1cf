/* Type, colours and parts that the handover and the pages of the site package share. */
:root {
  --accent: #0b7a75;
  --text: #16211f;
  --muted: #566361;
  --rule: #d9e0df;
  --surface: #f1f6f5;
  color-scheme: only light;
}
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
html {
  color: var(--text);
  font-family: 'Helvetica Neue', Roboto, Arial, 'Noto Sans', sans-serif;
  line-height: 1.35;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}
code {
  font-family: Menlo, Consolas, 'Droid Sans Mono', monospace;
  font-size: 0.94em;
}
small {
  display: block;
  color: var(--muted);
  font-size: 0.86rem;
  font-weight: 400;
}
h1 {
  font-size: 2.6rem;
  line-height: 1.15;
}
h2 {
  color: var(--accent);
  font-size: 1.3rem;
}
.masthead {
  display: flex;
  align-items: center;
  gap: 2rem;
  padding: 1.5rem 0 1.3rem;
  border-top: 0.6rem solid var(--accent);
}
.document-type {
  margin-bottom: 0.3rem;
  color: var(--accent);
  font-size: 1.3rem;
  font-weight: 700;
}
.subtitle {
  margin: 0.2rem 0 0.6rem;
  font-size: 1.2rem;
}
.grow {
  flex: 1;
  min-width: 0;
}
.muted {
  color: var(--muted);
}
.figures {
  display: flex;
  gap: 0.6rem;
}
.figures > div {
  flex: 1;
  padding: 0.7rem 0.8rem;
  border-radius: 0.4rem;
  background: var(--surface);
}
.figures b {
  font-size: 1.6rem;
}
.badge {
  display: inline-block;
  padding: 0.08rem 0.55rem;
  border-radius: 0.3rem;
  font-size: 0.88rem;
  font-weight: 700;
}
.success {
  color: #086460;
  background: #ddf1ef;
}
.warning {
  color: #824500;
  background: #fdefd5;
}
.danger {
  color: #a61f17;
  background: #fce4e1;
}
.neutral {
  color: #465250;
  background: #eaeeed;
}
