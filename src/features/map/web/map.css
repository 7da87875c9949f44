.pin {
  display: block;
  padding: 0;
  border: 0;
  border-radius: 22px;
  background: none;
  cursor: pointer;
}

.pin:hover,
.pin:active {
  transform: scale(1.15);
}

.device-dot {
  width: 14px;
  height: 14px;
  border: 3px solid;
  border-radius: 50%;
}
