.watch {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  justify-self: center;
  gap: 6px;
  box-sizing: border-box;
  width: 236px;
  height: 290px;
  padding: 4px 18px 14px;
  border: 7px solid #333;
  border-radius: 58px;
  background: #000;
  color: #fff;
  text-align: center;
}
.watch h3 {
  margin: 0;
  color: #ff8a4c;
  font: 18px Barlow-SemiBold;
}
.watch p,
.watch small {
  color: #b9c4da;
  font: 15px Barlow-Medium;
  text-wrap: balance;
}
.watch small {
  display: block;
  font-size: 13px;
}
.watch output {
  display: block;
  font: 42px/1 BarlowCondensed-Bold;
  font-variant-numeric: tabular-nums;
}
.watch button {
  flex: none;
  height: 50px;
  padding: 0;
  border: 0;
  border-radius: 25px;
}
.watch button:active {
  opacity: 0.7;
}
.watch-row {
  display: flex;
  align-items: center;
  align-self: stretch;
  justify-content: space-between;
}
.watch-distances output {
  color: #b9c4da;
  font-size: 38px;
}
.watch-distances [aria-label='Center'] {
  color: #fff;
  font-size: 96px;
}
.watch[data-status='weak'] .watch-distances {
  opacity: 0.6;
}
.watch[data-status='weak'] > p,
.watch[data-status='denied'] > p {
  color: #f2b955;
}
.watch .watch-arrow {
  width: 40px;
  height: 96px;
  margin: 0 -18px;
  background: none;
  color: #b9c4da;
  font-size: 40px;
}
.watch-row > p {
  padding: 0 24px;
}
.watch .watch-key {
  width: 50px;
  padding-bottom: 5px;
  background: #222d47;
  font: 30px/1 Barlow-Regular;
}
.watch[aria-label='Watch Score'] > p {
  line-height: 50px;
}
.watch-action {
  align-self: stretch;
  background: #ff8a4c;
  color: #14213d;
  font: 18px Barlow-SemiBold;
}
.watch .watch-sync {
  position: absolute;
  bottom: 14px;
  color: #f2b955;
}
