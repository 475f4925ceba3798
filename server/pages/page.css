* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #f8faff;
  color: #0f172a;
  font:
    16px/1.5 system-ui,
    sans-serif;
}
main {
  max-width: 680px;
  margin: 0 auto;
  padding: 16px;
  display: grid;
  gap: 12px;
}
header {
  padding: 24px;
  border-radius: 22px;
  background: linear-gradient(135deg, #0e1d3b, #1e3a6e);
  color: #fff;
}
header p {
  color: #c5d0e6;
}
header .eyebrow {
  margin: 0;
  color: #e8b75e;
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}
section {
  padding: 20px;
  border: 1px solid #e4e8ee;
  border-radius: 18px;
  background: #fff;
}
h1,
h2 {
  margin: 0;
}
h2 {
  font-size: 18px;
}
p {
  margin: 8px 0 0;
  color: #475569;
}
nav {
  display: flex;
  justify-content: center;
}
a {
  padding: 12px;
  color: #1a56db;
  font-weight: 600;
}
