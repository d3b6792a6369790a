body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 28px;
  margin: 0;
  padding: 16px;
  background: #dfe3eb;
  color: #14213d;
  font:
    14px/1.35 Barlow-Regular,
    sans-serif;
}
#phone {
  position: sticky;
  top: 16px;
  width: 390px;
  height: min(844px, 100vh - 52px);
  min-height: 640px;
  border: 10px solid #0c1220;
  border-radius: 32px;
  background: #f6f7f9;
}
#controls {
  flex: 1 1 290px;
  max-width: 600px;
  columns: 280px;
  column-gap: 12px;
}
section {
  display: grid;
  gap: 10px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #fff;
  break-inside: avoid;
}
h2 {
  margin: 0;
  font: 20px BarlowCondensed-Bold;
}
p {
  margin: 0;
  color: #566079;
  overflow-wrap: anywhere;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
input {
  accent-color: #bc420b;
}
input[type='range'] {
  flex: 1;
  max-width: 160px;
}
button,
select {
  padding: 6px 10px;
  border: 1px solid #7c869c;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: 14px Barlow-Medium;
  cursor: pointer;
}
button:disabled {
  opacity: 0.4;
  cursor: default;
}
img {
  max-width: 100%;
  border-radius: 8px;
}
@media (max-width: 760px) {
  body {
    padding: 0;
  }
  #phone {
    position: static;
    width: 100vw;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }
}
