import { type Deck, formatPence } from './deck';
import { COMPANY_FIELD, PREPARED_FOR_BOX } from './personal-text';
import { drawBattery } from '../slides/artwork';
import { createAreaChartSlide, createRingSlide } from '../slides/chart-slides';
import { PALETTES } from '../slides/palettes';
import {
  createCardsSlide,
  createCoverSlide,
  createFiguresSlide,
  createTableSlide,
} from '../slides/text-slides';

const { graphite, cobalt } = PALETTES;

export const BATTERY_STORAGE: Deck = {
  title: 'Battery storage',
  folder: 'Sales decks',
  tags: ['Storage'],
  personalFields: [COMPANY_FIELD],
  coverTextBoxes: [PREPARED_FOR_BOX],
  questions: [
    {
      kind: 'choice',
      prompt: 'What matters most to your business?',
      answerName: 'Main goal',
      options: ['Lower peak charges', 'Backup in a power cut', 'Using more of our solar'],
    },
    {
      kind: 'number',
      prompt: 'How much electricity do you use in a year?',
      answerName: 'Annual usage',
      unit: 'kWh',
      minimum: 0,
      maximum: 10_000_000,
    },
    { kind: 'rating', prompt: 'How well does storage fit your plans?', answerName: 'Fit' },
    { kind: 'text', prompt: 'What should our proposal cover?', answerName: 'Proposal' },
  ],
  slides: [
    createCoverSlide(
      { palette: graphite, title: 'Battery\nstorage', subtitle: 'Keep the sun for the evening' },
      drawBattery,
    ),
    createAreaChartSlide(
      {
        palette: cobalt,
        title: 'The evening peak',
        subtitle: 'Grid price per kWh on a winter weekday',
        notes: 'Ask which shifts run after four o’clock.',
      },
      {
        points: [
          ['00:00', 14],
          ['03:00', 12],
          ['06:00', 19],
          ['09:00', 27],
          ['12:00', 24],
          ['15:00', 30],
          ['18:00', 46],
          ['21:00', 26],
          ['24:00', 15],
        ],
        formatValue: formatPence,
      },
    ),
    createCardsSlide(
      {
        palette: graphite,
        title: 'One battery, three jobs',
        subtitle: 'It switches between them by itself',
      },
      [
        ['Store', 'Charge from spare solar, or cheap night power.'],
        ['Save', 'Run on the battery while grid prices peak.'],
        ['Protect', 'Keep tills and servers on through a power cut.'],
      ],
    ),
    createRingSlide(
      {
        palette: cobalt,
        title: 'Use more of your own',
        subtitle: 'Without storage, a third of your solar power is sold off cheaply.',
      },
      94,
      'used on site',
    ),
    createTableSlide(
      {
        palette: graphite,
        title: 'Choose a size',
        subtitle: 'Lithium iron phosphate cells, rated for 8,000 cycles',
      },
      [
        ['Model', 'Compact', 'Standard', 'Depot'],
        ['Capacity', '50 kWh', '150 kWh', '400 kWh'],
        ['Power', '25 kW', '75 kW', '200 kW'],
        ['Footprint', '1 m²', '3 m²', '8 m²'],
        ['Fitting', '1 day', '3 days', '5 days'],
      ],
    ),
    createFiguresSlide(
      {
        palette: cobalt,
        title: 'What it gives back',
        subtitle: 'The Standard model beside a 250 kW system',
      },
      [
        ['£14k', 'more saved each year'],
        ['20 ms', 'to take over in a power cut'],
        ['10 yr', 'warranty on every cell'],
      ],
    ),
  ],
};
