import { createCollection } from '@fragrant-path/knowledge/library/collection';
import { DISCLAIMER_STATEMENTS } from '../../lib/disclaimer';

export const PRIVACY_SUMMARY =
  'Fragrant Path collects no user data. Only two things leave this device: the text you send to Open Chat or Find My Pattern, and the store’s receipt, to check your subscription. We keep neither.';

export const legalPages = createCollection('legal page', () => [
  {
    id: 'disclaimer',
    title: 'Disclaimer',
    sections: [
      { heading: 'Please remember', paragraphs: DISCLAIMER_STATEMENTS },
      {
        heading: 'What the checks cannot do',
        paragraphs: [
          'Recipes are checked against age and six cautions only. They cannot allow for allergies, other illnesses or other medicines, so ask a pharmacist or doctor about those.',
          'The urgent-care warning can miss an emergency. If you are worried, get help whatever the app says.',
        ],
      },
    ],
  },
  {
    id: 'privacy',
    title: 'Privacy policy',
    sections: [
      { heading: 'In short', paragraphs: [PRIVACY_SUMMARY] },
      {
        heading: 'On this device',
        paragraphs: [
          'There is no account, advertising or analytics. Your household, notes, chats and results are stored only here, and are left out of the system’s cloud backup. An exported file holds all of them, so keep it somewhere private.',
          '“Delete all my data” in Settings removes them. Only your subscription status stays.',
        ],
      },
      {
        heading: 'Open Chat and Find My Pattern',
        paragraphs: [
          'With your agreement, your message and earlier messages from that conversation go to our server, with no name or identifier. The server may pass them to an AI model provider, whose own terms then apply. Leave out names and anything else that identifies you.',
          'You can withdraw your agreement in Settings. The library, Pain Guide and Body Type Assessment work without it.',
        ],
      },
      {
        heading: 'Your subscription',
        paragraphs: [
          'The store’s receipt goes to our server, which verifies it and keeps nothing. It is never sent together with a message. To limit abuse, the server counts requests from each network address in memory, and writes no address to a log.',
        ],
      },
    ],
  },
  {
    id: 'terms',
    title: 'Terms of use',
    sections: [
      {
        heading: 'What this app is',
        paragraphs: [
          'Fragrant Path is an educational guide for your personal use. It is not a medical device and does not diagnose, treat, cure, or prevent any medical condition. Ask a healthcare professional before making a medical decision.',
          'Traditional uses are described as tradition, not as proven effects. Content and AI answers can be wrong.',
        ],
      },
      {
        heading: 'Subscriptions',
        paragraphs: [
          'Payment is taken by the store at the price shown before you buy. A subscription renews automatically, and a free trial becomes a paid subscription, unless you cancel in your store account at least 24 hours before the period ends. Refunds follow the store’s rules.',
          'Your subscription keeps working offline for 72 hours after it was last checked. Open Chat and Find My Pattern need a connection and allow 30 requests an hour. When a subscription ends, your saved results and notes stay open.',
        ],
      },
    ],
  },
]);
