import { type Deck, formatPence } from './deck';
import { COMPANY_FIELD, PREPARED_FOR_BOX, ROOF_AREA_FIELD } from './personal-text';
import { drawBuilding, drawSun } from '../slides/artwork';
import {
  createAreaChartSlide,
  createColumnChartSlide,
  createRingSlide,
} from '../slides/chart-slides';
import { PALETTES } from '../slides/palettes';
import {
  createCardsSlide,
  createCoverSlide,
  createFiguresSlide,
  createPlansSlide,
  createSplitSlide,
  createTimelineSlide,
} from '../slides/text-slides';

const { ocean, mist, sand, sunshine, violet } = PALETTES;

export const COMMERCIAL_SOLAR: Deck = {
  title: 'Commercial solar',
  folder: 'Sales decks',
  tags: ['Solar'],
  personalFields: [{ ...COMPANY_FIELD, required: false }, ROOF_AREA_FIELD],
  coverTextBoxes: [PREPARED_FOR_BOX],
  slides: [
    createCoverSlide(
      {
        palette: ocean,
        title: 'Commercial\nsolar',
        subtitle: 'Put your roof to work',
        notes: 'Ask what they spent on electricity last year before moving on.',
      },
      drawSun,
    ),
    createColumnChartSlide(
      {
        palette: sand,
        title: 'Energy costs',
        subtitle: 'Average business price per kWh, 2021 to 2026',
        notes: 'Prices have more than doubled in five years. Ask when their contract renews.',
      },
      {
        points: [
          ['2021', 15],
          ['2022', 22],
          ['2023', 27],
          ['2024', 25],
          ['2025', 28],
          ['2026', 32],
        ],
        formatValue: formatPence,
      },
    ),
    createRingSlide(
      {
        palette: violet,
        title: 'Your savings',
        subtitle: 'A typical warehouse makes most of its daytime power on its own roof.',
        notes: 'This assumes a 250 kW system and weekday shifts.',
      },
      62,
      'off your bill',
    ),
    createSplitSlide(
      {
        palette: mist,
        title: 'Built for working roofs',
        subtitle: 'Ballasted panels need no drilling, and your site stays open while we fit them.',
      },
      drawBuilding,
    ),
    createFiguresSlide(
      {
        palette: sunshine,
        title: 'The case in numbers',
        subtitle: 'A 250 kW system on a 2,000 m² roof',
      },
      [
        ['£58k', 'saved in the first year'],
        ['4 yr', 'to pay for itself'],
        ['46 t', 'less carbon each year'],
      ],
    ),
    createAreaChartSlide(
      {
        palette: ocean,
        title: 'Power all year',
        subtitle: 'Monthly generation of a 250 kW system',
      },
      {
        points: [
          ['Jan', 7],
          ['Feb', 11],
          ['Mar', 19],
          ['Apr', 26],
          ['May', 30],
          ['Jun', 32],
          ['Jul', 31],
          ['Aug', 27],
          ['Sep', 21],
          ['Oct', 14],
          ['Nov', 8],
          ['Dec', 6],
        ],
        formatValue: (value) => `${value} MWh`,
      },
    ),
    createCardsSlide(
      { palette: mist, title: 'How it works', subtitle: 'Three parts, one supplier' },
      [
        ['Generate', 'Panels turn daylight into power, even under cloud.'],
        ['Use', 'Your building draws on solar first and the grid second.'],
        ['Sell', 'Whatever is left is exported, and you are paid for it.'],
      ],
    ),
    createPlansSlide(
      {
        palette: ocean,
        title: 'Three ways to pay',
        subtitle: 'Every option includes design, fitting and monitoring',
        notes: 'Most clients lease: the saving is larger than the payment from the first year.',
      },
      [
        {
          name: 'Buy',
          price: '£225k',
          features: ['Highest return', 'Yours outright', 'Tax allowances'],
        },
        {
          name: 'Lease',
          price: '£3.2k/mo',
          features: ['No deposit', 'Yours in 7 years', 'Includes service'],
        },
        {
          name: 'Pay per unit',
          price: '16p/kWh',
          features: ['No upfront cost', 'Fixed for 15 years', 'We own and run it'],
        },
      ],
    ),
    createTimelineSlide(
      {
        palette: mist,
        title: 'Live in twelve weeks',
        subtitle: 'One project manager from survey to switch-on',
      },
      [
        ['Week 1', 'Survey', 'We check the roof and your meter data.'],
        ['Week 3', 'Design', 'You approve the layout and a fixed price.'],
        ['Week 9', 'Install', 'Fitting takes about fifteen working days.'],
        ['Week 12', 'Switch on', 'We test, certify and hand over.'],
      ],
    ),
    createCoverSlide(
      {
        palette: ocean,
        title: 'Book your\nsurvey',
        subtitle: 'Free, and done in a morning',
        notes: 'Agree a survey date before you leave.',
      },
      drawSun,
    ),
  ],
};
