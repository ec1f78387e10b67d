@import '../fonts.css';

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  background: #d5dbe5;
  color: #121a26;
  font:
    13px/1.4 Poppins-Regular,
    sans-serif;
}

#phone {
  width: 390px;
  height: min(844px, 100dvh - 40px);
  border: 10px solid #0a0f17;
  border-radius: 54px;
  background: #121a26;
  box-shadow: 0 24px 60px #121a2655;
}

.panel-body {
  box-sizing: border-box;
  width: 420px;
  max-height: calc(100dvh - 40px);
  padding: 24px;
  overflow-y: auto;
  border-radius: 26px;
  background: white;
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font: 18px Poppins-SemiBold;
}

h2 {
  margin-bottom: 8px;
  font: 14px Poppins-SemiBold;
}

p {
  color: #566376;
}

section {
  margin-top: 14px;
  padding-top: 14px;
  border-top: 1px solid #dce3ec;
}

.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

fieldset {
  margin: 0;
  padding: 0;
  border: 0;
}

output {
  min-width: 90px;
  font-family: Poppins-SemiBold;
}

label {
  display: flex;
  align-items: center;
  gap: 6px;
  accent-color: #0b5cd6;
}

button,
select,
input[type='number'] {
  box-sizing: border-box;
  height: 34px;
  padding: 0 14px;
  border: 1px solid #dce3ec;
  border-radius: 17px;
  background: white;
  color: inherit;
  font: 13px Poppins-Medium;
}

input[type='number'] {
  width: 96px;
}

button {
  border: 0;
  background: #e7f0fd;
  color: #0b5cd6;
  cursor: pointer;
}

button:active,
button:disabled,
select:disabled {
  opacity: 0.5;
}

button.destructive {
  background: #fde9e7;
  color: #c62833;
}

.panel-toggle {
  display: none;
}

@media (width < 900px) {
  body {
    gap: 0;
  }

  .panel-toggle {
    display: block;
    position: fixed;
    top: 2px;
    left: 50%;
    height: 22px;
    translate: -50%;
    background: #ffc531;
    color: #121a26;
    font-size: 11px;
  }

  .panel-body {
    position: fixed;
    top: 30px;
    left: 50%;
    max-width: calc(100vw - 16px);
    translate: -50%;
    box-shadow: 0 12px 40px #121a2688;
  }

  .panel-body[data-open='false'] {
    display: none;
  }
}

@media (width < 460px) {
  #phone {
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
}
