:root {
  color-scheme: light dark;
  --background: #ffffff;
  --border: #e7e5e4;
  --link: #0a62d0;
  --secondary-text: #6b6560;
  --text: #1c1917;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000;
    --border: #2e2e31;
    --link: #6cb0ff;
    --secondary-text: #a1a1aa;
    --text: #f9fafb;
  }
}

body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 2rem 1rem 3rem;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 Inter, system-ui, sans-serif;
}

header {
  color: var(--secondary-text);
  font-weight: 600;
}

h1 {
  margin: 0 0 1rem;
  font-size: 2.125rem;
  line-height: 1.2;
}

h2 {
  margin: 2rem 0 0.5rem;
  font-size: 1.0625rem;
}

p {
  margin: 0.5rem 0;
}

dl {
  margin: 0;
  padding: 0 1rem 1rem;
  border: 1px solid var(--border);
  border-radius: 20px;
}

dt {
  margin-top: 1rem;
  font-weight: 600;
}

dd {
  margin: 0;
  color: var(--secondary-text);
}

footer {
  margin-top: 2rem;
  border-top: 1px solid var(--border);
}

footer a {
  display: inline-block;
  padding: 0.75rem 0;
  color: var(--link);
}
