import { type Deck, formatPence } from './deck';
import { drawRings } from '../slides/artwork';
import { createAreaChartSlide, createBarChartSlide } from '../slides/chart-slides';
import { PALETTES } from '../slides/palettes';
import { createCoverSlide, createFiguresSlide, createTableSlide } from '../slides/text-slides';

const { violet, blush } = PALETTES;

export const SAVINGS_OUTLOOK: Deck = {
  title: 'Savings outlook',
  folder: 'Sales decks',
  tags: ['Solar', 'Finance'],
  slides: [
    createCoverSlide(
      { palette: violet, title: 'Savings\noutlook', subtitle: 'The next 25 years' },
      drawRings,
    ),
    createAreaChartSlide(
      { palette: blush, title: 'Savings add up', subtitle: 'Total saved by a 250 kW system' },
      {
        points: [
          ['Today', 0],
          ['Year 5', 0.3],
          ['Year 10', 0.65],
          ['Year 15', 1.05],
          ['Year 20', 1.5],
          ['Year 25', 2.1],
        ],
        formatValue: (value) => `£${value}m`,
      },
    ),
    createBarChartSlide(
      {
        palette: violet,
        title: 'The grid costs most',
        subtitle: 'Cost per kWh over the life of the system',
      },
      {
        points: [
          ['Grid', 32],
          ['Pay per unit', 16],
          ['Lease', 7],
          ['Buy', 6],
        ],
        formatValue: formatPence,
      },
    ),
    createTableSlide(
      {
        palette: blush,
        title: 'If prices change',
        subtitle: 'The return holds in every case',
        notes: 'Let the finance lead choose the row that they believe.',
      },
      [
        ['Grid prices', 'Payback', 'Year 10 saving', '25-year total'],
        ['Fall 2% a year', '4.1 years', '£48k', '£1.1m'],
        ['Stay level', '3.9 years', '£58k', '£1.5m'],
        ['Rise 3% a year', '3.7 years', '£76k', '£2.1m'],
        ['Rise 5% a year', '3.6 years', '£90k', '£2.8m'],
      ],
    ),
    createFiguresSlide(
      { palette: violet, title: 'For your board', subtitle: 'Three figures to take away' },
      [
        ['26%', 'return in the first year'],
        ['£2.1m', 'saved over 25 years'],
        ['9×', 'the purchase price, returned'],
      ],
    ),
  ],
};
