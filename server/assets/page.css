/* The values are those of LOOK.md. */
:root {
  color-scheme: light dark;
  --page: #fff2ec;
  --surface: #fff;
  --text: #171717;
  --muted: #616161;
  --border: #eee;
  --tint: #fff2ec;
  --accent: #c5380b;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #121212;
    --surface: #1e1e1e;
    --text: #eee;
    --muted: #a8a8a8;
    --border: #2c2c2c;
    --tint: #35201a;
    --accent: #ff8a65;
  }
}

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  padding: 20px 16px;
  background: var(--page);
  color: var(--text);
  font:
    16px/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 8px;
  margin-bottom: 16px;
  font-size: 24px;
  font-weight: 800;
  letter-spacing: -0.02em;
}
header b {
  color: #ff5722;
  font-weight: inherit;
}
main {
  max-width: 640px;
  margin: auto;
}
article {
  overflow: hidden;
  padding: 24px 20px;
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 24px;
}
footer {
  display: flex;
  justify-content: center;
  margin-top: 8px;
  font-size: 14px;
}
footer a {
  padding: 12px;
  color: var(--muted);
}
h1 {
  margin: 0 0 8px;
  font-size: clamp(22px, 7vw, 28px);
  line-height: 1.2;
  letter-spacing: -0.02em;
  text-wrap: balance;
}
h2 {
  margin: 20px 0 4px;
  padding-top: 20px;
  border-top: 1px solid var(--border);
  font-size: 18px;
}
p {
  margin: 0 0 8px;
  color: var(--muted);
}
p:last-child {
  margin-bottom: 0;
}
ul {
  margin: 0;
  padding-left: 20px;
  color: var(--muted);
}
li {
  margin-top: 8px;
}
li::marker {
  color: #ff5722;
}
a {
  color: var(--accent);
}

.card {
  max-width: 420px;
  margin: auto;
  text-align: center;
}
.card p {
  text-wrap: balance;
}
.scene {
  position: relative;
  margin: -24px -20px 20px;
}
.scene picture img {
  display: block;
  width: 100%;
  aspect-ratio: 358 / 204;
  object-fit: cover;
  object-position: bottom;
}
.pet {
  position: absolute;
  bottom: 3%;
  left: 28%;
  width: 44%;
}
dl {
  margin: 16px 0;
  padding: 6px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  font-size: 15px;
}
dl div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 6px 0;
}
dt {
  flex: none;
  color: var(--muted);
}
dd {
  margin: 0;
  font-weight: 600;
  text-align: right;
}
.button {
  display: block;
  margin: 16px 0 20px;
  padding: 14px;
  border-radius: 14px;
  background: #d63f0c;
  color: #fff;
  font-weight: 600;
  text-decoration: none;
}
.button:active {
  opacity: 0.85;
}
.hint {
  font-size: 14px;
}
.code {
  padding: 8px;
  border-radius: 14px;
  background: var(--tint);
  color: var(--accent);
  font-size: clamp(22px, 7vw, 28px);
  font-weight: 800;
  letter-spacing: 0.2em;
  text-indent: 0.2em;
  user-select: all;
}
