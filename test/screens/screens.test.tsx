import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { sendCannedPrompt } from '../../dev/cannedBackend';
import { sandboxBilling, setSandboxEntitlement } from '../../dev/sandboxBilling';
import { App } from '../../frontend/src/app/App';
import { STACK_PATHS, TAB_PATHS } from '../../frontend/src/app/linking';
import { findSampleId, SAMPLE_RECORDS } from '../fixtures/sampleRecords';

jest.useFakeTimers();

const services = {
  billing: sandboxBilling,
  backend: {
    checkEntitlement: async ({ receipt }) => ({ entitlement: receipt, pass: 'test-pass' }),
    sendPrompt: sendCannedPrompt,
  },
  getCurrentTime: () => new Date(),
};

async function renderApp(path, entitlement = 'active', serviceOverrides = {}) {
  const now = new Date().toISOString();
  const records = {
    ...SAMPLE_RECORDS,
    entitlement: { entitlement, entitlementCheckedAt: now, latestClockReadingAt: now },
  };
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(
    Object.entries(records).map(([name, value]) => [
      `fragrant-path/v1/${name}`,
      JSON.stringify(value),
    ]),
  );
  setSandboxEntitlement(entitlement);
  Linking.getInitialURL.mockResolvedValue(`fragrantpath://${path}`);
  render(<App services={{ ...services, ...serviceOverrides }} />);
}

const findText = async (text) => (await screen.findAllByText(text))[0];

const SCREENS = [
  ['Home', '', 'Start from a complaint'],
  ['Search', 'search', 'Period cramps'],
  ['Favourites', 'favourites', 'What you can make today'],
  ['History', 'history', 'Where is LI4?'],
  ['Settings', 'settings', 'Delete all my data'],
  ['Oils', 'oils', 'Agarwood'],
  ['Oil', 'oils/ginger', 'Classical citations'],
  ['BodySystems', 'conditions', 'Digestive'],
  ['BodySystem', 'systems/skin', 'Acne'],
  ['Condition', 'conditions/headache?patternId=headache-wind-cold', 'Points to press'],
  ['Acupoints', 'acupoints', 'LU1 Zhongfu'],
  ['Body', 'body', 'Or choose from the list'],
  ['BodyRegion', 'body/face', /Tap a point to open it/],
  ['Acupoint', 'acupoints/22.05', 'How to find it'],
  ['AcupointZoom', 'acupoints/PC6/picture', 'Scroll to move the picture'],
  ['Wellness', 'wellness', 'Reading your tongue'],
  ['Article', 'wellness/how-to-press-a-point', 'How to press a point'],
  ['Glossary', 'glossary', 'Acupressure'],
  ['Safety', 'safety', 'Dilution by age'],
  ['OilCautions', 'safety/oils', /^Skin limit/],
  ['Household', 'household', 'Sample adult'],
  ['Person', 'person', 'Does any of these apply?'],
  ['Shelf', 'my-oils', 'Bergamot'],
  ['Assessment', 'assessment', '1/26'],
  ['AssessmentResult', `assessment/${findSampleId('assessment')}`, 'Primary type'],
  ['Constitution', 'body-types/qixu', 'Daily habits'],
  ['PainGuide', 'pain-guide', 'Where does it hurt?'],
  ['PainResult', `pain-guide/${findSampleId('pain')}`, 'Why it matched'],
  ['Chat', `chat/${findSampleId('chat')}`, 'Knowledge base'],
  ['PatternFinder', `find-my-pattern/${findSampleId('pattern')}`, 'Signs for'],
  ['Paywall', 'subscription', 'Everything is open'],
  ['About', 'about', /awaits clinical review/],
  ['Legal', 'legal/privacy', /collects no user data/],
  ['NotFound', 'no/such/page', 'Go to Home'],
];

test('SCREENS covers every route', () => {
  expect(SCREENS.map(([name]) => name)).toEqual(Object.keys({ ...TAB_PATHS, ...STACK_PATHS }));
});

test.each(SCREENS)('%s renders', async (_name, path, expectedText) => {
  await renderApp(path);
  expect(await findText(expectedText)).toBeOnTheScreen();
});

test('the molecule sheet renders', async () => {
  await renderApp('oils/ginger');
  fireEvent.press(await findText('zingiberene'));
  expect(await findText('Oils richest in it')).toBeOnTheScreen();
});

test('a purchase reveals the screen that was locked', async () => {
  await renderApp('oils/myrrh', 'none');
  fireEvent.press(await findText('Start 7-day free trial'));
  expect(await findText('Classical citations')).toBeOnTheScreen();
});

test('a build without StoreBilling says that purchases are unavailable', async () => {
  await renderApp('oils/myrrh', 'none', { billing: null });
  expect(await findText('Purchases are unavailable')).toBeOnTheScreen();
});

test('deleting all data returns to the disclaimer', async () => {
  await renderApp('settings');
  fireEvent.press(await findText('Delete all my data'));
  fireEvent.press(await findText('Delete everything'));
  expect(await findText('I understand')).toBeOnTheScreen();
});

test('unreadable storage shows Retry instead of an empty app', async () => {
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('Test read failure'));
  await renderApp('history');
  fireEvent.press(await findText('Retry'));
  expect(await findText('Where is LI4?')).toBeOnTheScreen();
});
