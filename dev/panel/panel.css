body {
  margin: 0;
  background: #e4e7ef;
  color: #121729;
  font:
    14px/1.4 Figtree-Regular,
    sans-serif;
}
#root {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 28px;
  padding: 20px;
}
h1,
h2,
h3 {
  margin: 0;
  font-family: Figtree-Bold, sans-serif;
  font-weight: normal;
}
h1 {
  font-size: 20px;
}
h2,
h3 {
  font-size: 14px;
}
p {
  margin: 2px 0 6px;
  color: #454e64;
}
small {
  color: #566078;
  font-family: Figtree-Regular, sans-serif;
}

.phone {
  display: flex;
  flex: none;
  flex-direction: column;
  overflow: hidden;
  width: 392px;
  height: min(850px, 100vh - 56px);
  min-height: 600px;
  border: 8px solid #121729;
  border-radius: 36px;
  background: #fff;
  color-scheme: light;
}
/* A frame takes its preferred colour scheme from the element that embeds it. */
.phone.dark {
  background: #0d1120;
  color: #eff2fa;
  color-scheme: dark;
}
.phone iframe {
  flex: 1;
  border: 0;
}
.phone iframe[inert] {
  filter: brightness(0.25);
}
.status-bar {
  height: 18px;
  padding: 8px 22px 0;
  font-size: 12px;
}

.panel {
  flex: 1;
  min-width: 320px;
  max-width: 760px;
  columns: 330px;
  column-gap: 12px;
}
.panel header {
  column-span: all;
  margin-bottom: 12px;
}
.group {
  margin-bottom: 12px;
  padding: 14px;
  border-radius: 14px;
  background: #fff;
  break-inside: avoid;
}
.controls {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 8px;
}
.controls label,
.controls > p,
.notification {
  width: 100%;
}
.controls input {
  margin: 0 8px 0 0;
  accent-color: #3647d1;
  vertical-align: -2px;
}
button,
select {
  max-width: 100%;
  padding: 7px 11px;
  border: 0;
  border-radius: 8px;
  background: #e4e8ff;
  color: #3647d1;
  font:
    13px Figtree-SemiBold,
    sans-serif;
  cursor: pointer;
}
select {
  background: #e9ecf3;
  color: inherit;
}
.notification {
  padding: 10px;
  border-radius: 10px;
  background: #f5f7fb;
  overflow-wrap: anywhere;
}
.notification button {
  margin: 2px 6px 0 0;
}
