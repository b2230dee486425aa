/* global capture, getCapture, personal */

const PRICE_PER_KW = 900;
const ANNUAL_VALUE_PER_KW = 300;
/** The rest of a bill is for the hours without daylight. */
const MAXIMUM_SHARE = 0.9;
const LIFETIME_YEARS = 25;

const pounds = new Intl.NumberFormat('en-GB', {
  style: 'currency',
  currency: 'GBP',
  maximumFractionDigits: 0,
});
const budgetInput = document.getElementById('budget');
const billInput = document.getElementById('bill');

/** Each further panel saves less, as more of its output goes unused. */
function calculateAnnualSaving(budget, annualBill) {
  const outputValue = (budget / PRICE_PER_KW) * ANNUAL_VALUE_PER_KW;
  const maximumSaving = annualBill * MAXIMUM_SHARE;
  return maximumSaving * Math.tanh(outputValue / maximumSaving);
}

function setText(id, text) {
  document.getElementById(id).textContent = text;
}

function renderSlider(input) {
  const fraction = (input.value - input.min) / (input.max - input.min);
  input.style.setProperty('--fill', `${fraction * 100}%`);
  setText(`${input.id}-value`, pounds.format(input.value));
}

function renderResults() {
  const annualBill = billInput.value * 12;
  const saving = calculateAnnualSaving(budgetInput.value, annualBill);
  const percentage = Math.round((saving / annualBill) * 100);
  document.getElementById('ring').style.strokeDashoffset = 100 - percentage;
  setText('share', `${percentage}%`);
  setText('annual', pounds.format(Math.round(saving / 10) * 10));
  setText('payback', `${(budgetInput.value / saving).toFixed(1)} yrs`);
  setText('lifetime', `${pounds.format((saving * LIFETIME_YEARS) / 1000)}k`);
}

function bindSlider(input, captureKey) {
  input.value = getCapture(captureKey) || input.value;
  renderSlider(input);
  input.addEventListener('input', () => {
    renderSlider(input);
    renderResults();
  });
  input.addEventListener('change', () => capture(captureKey, input.value));
}

const company = personal('company');
if (company) setText('client', `Prepared for ${company}`);
bindSlider(budgetInput, 'budget');
bindSlider(billInput, 'monthly bill');
renderResults();
