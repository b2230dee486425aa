<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Your savings</title>
    <link rel="stylesheet" href="style.css" />
  </head>
  <body>
    <main>
      <header>
        <h1>Your savings</h1>
        <p id="client">What solar could do for you</p>
      </header>

      <figure>
        <svg viewBox="0 0 200 200" aria-hidden="true">
          <defs>
            <linearGradient id="glow" x1="1" y1="0" x2="0" y2="1">
              <stop offset="0" stop-color="#ffd3a5" />
              <stop offset="1" stop-color="#ff8fab" />
            </linearGradient>
          </defs>
          <circle class="track" cx="100" cy="100" r="88" />
          <circle id="ring" cx="100" cy="100" r="88" pathLength="100" />
        </svg>
        <figcaption><strong id="share"></strong>off your bill</figcaption>
      </figure>

      <dl>
        <div>
          <dt>Saved a year</dt>
          <dd id="annual"></dd>
        </div>
        <div>
          <dt>Pays back in</dt>
          <dd id="payback"></dd>
        </div>
        <div>
          <dt>Over 25 years</dt>
          <dd id="lifetime"></dd>
        </div>
      </dl>

      <section>
        <label>
          Budget <b id="budget-value"></b>
          <input
            id="budget"
            aria-label="Budget"
            type="range"
            min="5000"
            max="100000"
            step="2500"
            value="40000"
          />
        </label>
        <label>
          Monthly electricity bill <b id="bill-value"></b>
          <input
            id="bill"
            aria-label="Monthly electricity bill"
            type="range"
            min="200"
            max="5000"
            step="100"
            value="1400"
          />
        </label>
      </section>
    </main>
    <script src="calculator.js"></script>
  </body>
</html>
