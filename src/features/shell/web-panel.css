.scrim {
  position: absolute;
  inset: 0;
}

.panel {
  position: absolute;
  display: flex;
  flex-direction: column;
  max-height: 100%;
  overflow: hidden;
}

.grabber {
  position: absolute;
  z-index: 1;
  align-self: center;
  width: 36px;
  height: 4px;
  padding: 6px 30px 44px;
  background: currentColor content-box;
  opacity: 0.4;
  cursor: grab;
  touch-action: none;
}

/* Takes the second half of a double tap, which would land on the screen that the first half opened. */
.tap-shield {
  position: absolute;
  z-index: 2;
  inset: 0;
  visibility: hidden;
  animation: shield 300ms;
}

@keyframes shield {
  from {
    visibility: visible;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .panel {
    animation: rise 180ms ease-out;
  }
}

@keyframes rise {
  from {
    transform: translateY(32px);
  }
}
