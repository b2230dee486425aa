@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url('fonts/medium.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('fonts/bold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}

/* One rem is 16 px on a phone, and grows with the screen. */
html {
  height: 100%;
  font-size: min(4.1vw, 2.1vh);
}

body {
  display: grid;
  height: 100%;
  place-items: center;
  overflow: hidden;
  background:
    radial-gradient(circle at 90% 35%, #ff9fb229, transparent 55%),
    linear-gradient(150deg, #261650, #6636a6);
  color: #fff;
  font-family: Inter, system-ui, sans-serif;
  font-variant-numeric: tabular-nums;
  font-weight: 500;
  -webkit-user-select: none;
  user-select: none;
}

main {
  display: grid;
  width: 21.4rem;
  gap: 1.6rem;
}
header {
  min-width: 0;
}
h1 {
  font-size: 2.4rem;
  letter-spacing: -0.03em;
  line-height: 1.1;
}
header p {
  margin-top: 0.3rem;
  overflow: hidden;
  color: #e0d3f5;
  font-size: 1.05rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}

figure {
  display: grid;
  width: 14.5rem;
  place-items: center;
  justify-self: center;
}
figure > * {
  grid-area: 1 / 1;
}
svg {
  width: 100%;
  transform: rotate(-90deg);
}
circle {
  fill: none;
  stroke-width: 20;
}
.track {
  stroke: #ffffff21;
}
#ring {
  stroke: url(#glow);
  stroke-dasharray: 100;
  stroke-linecap: round;
  transition: stroke-dashoffset 0.25s ease-out;
}
figcaption {
  color: #e0d3f5;
  text-align: center;
}
figcaption strong {
  display: block;
  color: #fff;
  font-size: 3.4rem;
  letter-spacing: -0.04em;
  line-height: 1.05;
}

dl {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
}
dl div + div {
  padding-left: 0.9rem;
  border-left: 1px solid #ffffff2e;
}
dt {
  color: #e0d3f5;
  font-size: 0.8rem;
}
dd {
  font-size: 1.4rem;
  font-weight: 700;
  letter-spacing: -0.03em;
}

section {
  display: grid;
  gap: 0.3rem;
  padding: 1.1rem 1.2rem 0.4rem;
  border: 1px solid #ffffff24;
  border-radius: 1.3rem;
  background: #1b0e3d66;
}
label {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: baseline;
  color: #e0d3f5;
  font-size: 0.9rem;
}
label b {
  color: #fff;
  font-size: 1.1rem;
}

input {
  height: max(44px, 2.75rem);
  grid-column: 1 / -1;
  appearance: none;
  background: none;
}

input::-webkit-slider-runnable-track {
  height: 0.4rem;
  border-radius: 0.2rem;
  background: linear-gradient(90deg, #ff9fb2 var(--fill), #ffffff30 var(--fill));
}

input::-webkit-slider-thumb {
  width: 1.7rem;
  height: 1.7rem;
  margin-top: -0.65rem;
  appearance: none;
  border-radius: 50%;
  background: #fff;
  box-shadow: 0 2px 10px #12082b99;
}

@media (orientation: landscape) {
  html {
    font-size: min(1.9vw, 4.1vh);
  }
  main {
    width: 43rem;
    grid-template-columns: 22.5rem 1fr;
    gap: 1.1rem 2.5rem;
  }
  figure {
    width: 16.5rem;
    grid-area: 1 / 2 / 4;
    align-self: center;
  }
}

@media (prefers-reduced-motion) {
  #ring {
    transition: none;
  }
}
