import { type Deck, formatPercentage } from './deck';
import { drawRisingBars } from '../slides/artwork';
import { createBarChartSlide, createColumnChartSlide } from '../slides/chart-slides';
import { PALETTES } from '../slides/palettes';
import {
  createCoverSlide,
  createFiguresSlide,
  createPlansSlide,
  createTableSlide,
  createTimelineSlide,
} from '../slides/text-slides';

const { sand, ember } = PALETTES;

export const PRICE_GUIDE: Deck = {
  title: '2027 price guide',
  folder: 'Pricing',
  tags: ['Pricing', 'Solar'],
  slides: [
    createCoverSlide(
      { palette: sand, title: '2027 price\nguide', subtitle: 'Systems, storage and service' },
      drawRisingBars,
    ),
    createFiguresSlide(
      {
        palette: ember,
        title: 'New for 2027',
        subtitle: 'Lower prices and longer cover on every system',
      },
      [
        ['8%', 'lower price per kW than in 2026'],
        ['30 yr', 'panel performance warranty'],
        ['£0', 'for the survey and the design'],
      ],
    ),
    createTableSlide(
      {
        palette: sand,
        title: 'Rooftop systems',
        subtitle: 'Fitted prices, excluding VAT',
        notes: 'Prices hold for 60 days from the survey.',
      },
      [
        ['System', 'Roof area', 'Yearly output', 'Price'],
        ['50 kW', '400 m²', '46 MWh', '£54,000'],
        ['100 kW', '800 m²', '93 MWh', '£99,000'],
        ['250 kW', '2,000 m²', '232 MWh', '£225,000'],
        ['500 kW', '4,000 m²', '464 MWh', '£410,000'],
      ],
    ),
    createColumnChartSlide(
      {
        palette: ember,
        title: 'Bigger costs less',
        subtitle: 'Fitted price per kW, by system size',
      },
      {
        points: [
          ['25 kW', 1240],
          ['50 kW', 1080],
          ['100 kW', 990],
          ['250 kW', 900],
          ['500 kW', 820],
        ],
        formatValue: (value) => `£${value.toLocaleString('en-GB')}`,
      },
    ),
    createPlansSlide(
      {
        palette: sand,
        title: 'Add a battery',
        subtitle: 'Fitted with your panels, or at any time later',
      },
      [
        {
          name: 'Compact',
          price: '£28k',
          features: ['50 kWh', 'Wall mounted', '10-year warranty'],
        },
        {
          name: 'Standard',
          price: '£74k',
          features: ['150 kWh', 'Outdoor cabinet', 'Backup power'],
        },
        {
          name: 'Depot',
          price: '£180k',
          features: ['400 kWh', 'Vehicle charging', 'Grid trading'],
        },
      ],
    ),
    createBarChartSlide(
      { palette: sand, title: 'Where the money goes', subtitle: 'Share of a typical fitted price' },
      {
        points: [
          ['Panels', 41],
          ['Installation', 30],
          ['Inverters', 18],
          ['Grid connection', 11],
        ],
        formatValue: formatPercentage,
      },
    ),
    createTimelineSlide(
      {
        palette: ember,
        title: 'Pay in stages',
        subtitle: 'Nothing is due until you approve the design',
      },
      [
        ['10%', 'Order', 'When you sign off the design.'],
        ['40%', 'Delivery', 'When the panels reach your site.'],
        ['40%', 'Install', 'When the last panel is fitted.'],
        ['10%', 'Handover', 'After thirty days of generation.'],
      ],
    ),
  ],
};
