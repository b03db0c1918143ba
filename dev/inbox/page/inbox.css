body {
  display: flex;
  height: 100vh;
  margin: 0;
  background: #f6f8fc;
  color: #33415c;
  font:
    15px/1.45 system-ui,
    sans-serif;
}
[hidden] {
  display: none !important;
}
nav {
  flex: none;
  width: 340px;
  overflow-y: auto;
  border-right: 1px solid #dde4ef;
  background: #fff;
}
h1 {
  margin: 0;
  padding: 18px 20px;
  background: #071a3d;
  color: #fff;
  font-size: 18px;
}
h2 {
  margin: 0;
  color: #0e1c36;
}
#status {
  margin: 20px;
}
nav button {
  display: grid;
  width: 100%;
  padding: 12px 20px;
  border: 0;
  border-bottom: 1px solid #dde4ef;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
nav button[aria-current='true'] {
  background: #eef5ff;
  box-shadow: inset 3px 0 #1769e0;
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
}
header {
  padding: 20px 24px 4px;
  border-bottom: 1px solid #dde4ef;
  background: #fff;
}
main a,
main button {
  display: inline-block;
  margin-right: 8px;
  padding: 8px 14px;
  border: 0;
  border-radius: 8px;
  background: #1769e0;
  color: #fff;
  font: inherit;
  text-decoration: none;
  cursor: pointer;
}
input {
  margin: 0 8px;
  padding: 7px;
  font: inherit;
}
iframe {
  flex: 1;
  border: 0;
}
