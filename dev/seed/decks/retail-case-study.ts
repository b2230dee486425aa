import { type Deck, formatPercentage, formatThousands } from './deck';
import { drawBuilding, drawSun } from '../slides/artwork';
import {
  createBarChartSlide,
  createColumnChartSlide,
  createRingSlide,
} from '../slides/chart-slides';
import { PALETTES } from '../slides/palettes';
import {
  createCardsSlide,
  createCoverSlide,
  createFiguresSlide,
  createTimelineSlide,
} from '../slides/text-slides';

const { mint, forest } = PALETTES;

export const RETAIL_CASE_STUDY: Deck = {
  title: 'Retail case study',
  folder: 'Case studies',
  tags: ['Case studies', 'Retail'],
  slides: [
    createCoverSlide(
      { palette: mint, title: 'Retail case\nstudy', subtitle: 'Example Foods, 18 stores' },
      drawBuilding,
    ),
    createBarChartSlide(
      {
        palette: forest,
        title: 'The challenge',
        subtitle: 'Where a store’s electricity goes',
        notes: 'Refrigeration peaks on sunny days, exactly when the panels do.',
      },
      {
        points: [
          ['Refrigeration', 48],
          ['Lighting', 22],
          ['Heating', 18],
          ['Bakery', 12],
        ],
        formatValue: formatPercentage,
      },
    ),
    createCardsSlide(
      { palette: mint, title: 'What we fitted', subtitle: 'The same design at every store' },
      [
        ['Panels', '120 kW on each roof, with no drilling.'],
        ['Batteries', 'Stored power runs the chillers after dark.'],
        ['Monitoring', 'One dashboard covers all 18 stores.'],
      ],
    ),
    createTimelineSlide(
      { palette: forest, title: 'Nine months', subtitle: 'No store closed for a single hour' },
      [
        ['January', 'Pilot', 'Two stores prove the design.'],
        ['March', 'Phase one', 'The eight busiest stores follow.'],
        ['June', 'Phase two', 'The last eight go live for summer.'],
        ['September', 'Review', 'Output is 6% above the forecast.'],
      ],
    ),
    createColumnChartSlide(
      {
        palette: mint,
        title: 'Bills fell every quarter',
        subtitle: 'Electricity spend across all stores',
      },
      {
        points: [
          ['Before', 340],
          ['Q1', 305],
          ['Q2', 248],
          ['Q3', 214],
          ['Q4', 201],
        ],
        formatValue: formatThousands,
      },
    ),
    createRingSlide(
      {
        palette: forest,
        title: 'Powered from above',
        subtitle: 'On summer days, most stores buy nothing from the grid until closing time.',
      },
      41,
      'of all power used',
    ),
    createFiguresSlide(
      {
        palette: mint,
        title: 'The results',
        subtitle: 'At the end of the first year',
        notes: 'Offer a visit to one of these stores.',
      },
      [
        ['£392k', 'lower annual electricity spend'],
        ['390 t', 'less carbon each year'],
        ['0', 'trading hours lost to the work'],
      ],
    ),
    createCoverSlide(
      { palette: forest, title: 'Your stores\nare next', subtitle: 'Start with a two-store pilot' },
      drawSun,
    ),
  ],
};
