import { type Deck, formatPercentage } from './deck';
import { drawPlanCards } from '../slides/artwork';
import { createBarChartSlide } from '../slides/chart-slides';
import { PALETTES } from '../slides/palettes';
import {
  createCoverSlide,
  createFiguresSlide,
  createPlansSlide,
  createTimelineSlide,
} from '../slides/text-slides';

const { mist, ocean, sunshine } = PALETTES;

export const SERVICE_PLANS: Deck = {
  title: 'Service plans',
  folder: 'Pricing',
  tags: ['Pricing', 'Service'],
  slides: [
    createCoverSlide(
      { palette: sunshine, title: 'Service\nplans', subtitle: 'Full output, every year' },
      drawPlanCards,
    ),
    createBarChartSlide(
      { palette: ocean, title: 'Care pays', subtitle: 'Output after ten years, compared with new' },
      {
        points: [
          ['Complete', 96],
          ['Plus', 93],
          ['Essential', 88],
          ['No plan', 76],
        ],
        formatValue: formatPercentage,
      },
    ),
    createPlansSlide(
      {
        palette: mist,
        title: 'Three plans',
        subtitle: 'Monthly price for systems up to 250 kW',
        notes: 'Recommend Plus unless downtime costs them sales.',
      },
      [
        {
          name: 'Essential',
          price: '£90',
          features: ['Live monitoring', 'Yearly inspection', '5-day response'],
        },
        {
          name: 'Plus',
          price: '£190',
          features: ['All of Essential', 'Two cleans a year', '2-day response'],
        },
        {
          name: 'Complete',
          price: '£340',
          features: ['All of Plus', 'Parts and labour', 'Output guarantee'],
        },
      ],
    ),
    createTimelineSlide(
      {
        palette: sunshine,
        title: 'A year with Plus',
        subtitle: 'We book each visit around your working hours',
      },
      [
        ['March', 'Clean', 'Winter grime comes off before spring.'],
        ['June', 'Scan', 'A thermal survey finds weak cells.'],
        ['September', 'Clean', 'Dust and pollen come off again.'],
        ['December', 'Report', 'You get the year’s output and savings.'],
      ],
    ),
    createFiguresSlide(
      { palette: ocean, title: 'Our record', subtitle: 'Across every site that we look after' },
      [
        ['99%', 'of daylight hours generating'],
        ['4 hr', 'to diagnose a typical fault'],
        ['640', 'sites in our care'],
      ],
    ),
  ],
};

/** Replaces the file after publication, so that the presentation has an update to review. */
export const REVISED_SERVICE_PLANS: Deck = {
  ...SERVICE_PLANS,
  slides: [
    createCoverSlide(
      { palette: ocean, title: 'Service\nplans', subtitle: 'Full output, every single year' },
      drawPlanCards,
    ),
    ...SERVICE_PLANS.slides.slice(1),
  ],
};
