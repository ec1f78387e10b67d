@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
}

.status-bar {
  inset: 0 32px auto;
  height: 47px;
  display: flex;
  align-items: center;
  justify-content: space-between;
  color: white;
  font: 14px Poppins-SemiBold;
}

.status-bar::before {
  content: '9:41';
}

.status-bar::after {
  content: '';
  width: 18px;
  height: 7px;
  border-radius: 2px;
  background: white;
  outline: 1px solid #fff9;
  outline-offset: 1px;
}

.home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: #8794a7;
}

@media (height < 700px) {
  .status-bar {
    height: 20px;
    font-size: 12px;
  }

  .home-indicator {
    display: none;
  }
}

.system-dialog {
  width: 260px;
  padding: 0;
  border: 0;
  border-radius: 16px;
  font-family: system-ui, sans-serif;
  text-align: center;
}

.system-dialog::backdrop {
  background: #0008;
}

.system-dialog h2 {
  margin: 18px;
  font-size: 17px;
}

.system-dialog button {
  width: 100%;
  height: 48px;
  border: 0;
  border-top: 1px solid #dce3ec;
  background: none;
  color: #0b5cd6;
  font: inherit;
  cursor: pointer;
}
