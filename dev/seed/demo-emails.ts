import { BATTERY_STORAGE } from './decks/battery-storage';
import { COMMERCIAL_SOLAR } from './decks/commercial-solar';
import type { Deck } from './decks/deck';
import { PRICE_GUIDE } from './decks/price-guide';
import { RETAIL_CASE_STUDY } from './decks/retail-case-study';
import type { EmailSeed } from './emails';

/** The first rep's sent emails, by the deck that each one shares. */
export const DEMO_EMAILS = new Map<Deck, EmailSeed[]>([
  [
    COMMERCIAL_SOLAR,
    [
      {
        to: 'client@example.com',
        toName: 'Sample Client',
        subject: 'Your solar proposal',
        status: 'opened',
        hoursAgo: 20,
        opens: 3,
        dwellSeconds: [9, 41, 135, 12, 18, 7, 6, 220, 14],
      },
      {
        to: 'finance@example.org',
        subject: 'The figures for your board',
        status: 'sent',
        hoursAgo: 1,
      },
      {
        to: 'facilites@example.org',
        subject: 'Solar for your warehouse',
        status: 'bounced',
        hoursAgo: 27,
        errorCode: 'email-bounced',
        errorDetail: '550 5.1.1 The email account that you tried to reach does not exist.',
      },
      {
        to: 'estates@example.net',
        subject: 'An introduction to commercial solar',
        status: 'opened',
        hoursAgo: 2400,
        opens: 1,
        dwellSeconds: [6, 25],
      },
    ],
  ],
  [
    BATTERY_STORAGE,
    [
      {
        to: 'operations@example.net',
        toName: 'Example Logistics',
        subject: 'Battery storage for your yard',
        status: 'opened',
        hoursAgo: 6,
        opens: 2,
        dwellSeconds: [11, 96, 152, 38],
        changedAnswers: [
          { key: 'Annual usage', oldValue: '180000', newValue: '240000' },
          { key: 'Main goal', oldValue: 'Lower peak charges', newValue: 'Backup in a power cut' },
        ],
      },
      {
        to: 'site@example.net',
        subject: 'Cabinet sizes',
        status: 'failed',
        hoursAgo: 75,
        errorCode: 'email-outcome-unknown',
      },
    ],
  ],
  [
    PRICE_GUIDE,
    [
      {
        to: 'owner@example.org',
        toName: 'Café Example',
        subject: 'Our prices, to compare with your other quotes',
        status: 'delivered',
        hoursAgo: 45,
      },
      {
        to: 'purchasing@example.org',
        subject: 'Price guide',
        status: 'opened',
        hoursAgo: 260,
        opens: 4,
        isRevoked: true,
        dwellSeconds: [5, 64, 188],
      },
    ],
  ],
  [
    RETAIL_CASE_STUDY,
    [
      {
        to: 'buyer@example.com',
        toName: 'Sample Buyer',
        subject: 'The pilot stores',
        status: 'opened',
        hoursAgo: 115,
        opens: 1,
        dwellSeconds: [8, 52, 77, 31, 90],
      },
      {
        to: 'property@example.com',
        subject: 'Case study',
        status: 'failed',
        hoursAgo: 140,
        errorCode: 'email-refused',
        errorDetail: '554 5.7.1 Message rejected by the recipient’s policy.',
      },
    ],
  ],
]);
