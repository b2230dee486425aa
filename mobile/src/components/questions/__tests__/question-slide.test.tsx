import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppProviders } from '@/components/navigation/app-providers';
import { SlideRuntimeContext } from '@/components/slides/slide-runtime';
import { CaptureLog } from '@/lib/sessions/capture-log';

import { createRepScenario } from '../../../../test-support/rep-scenario';
import { QuestionSlide } from '../question-slide';

const names = { prompt: 'Your answer?', answerName: 'Spend' };
const choice = { ...names, kind: 'choice', options: ['Low', 'High'] };
const number = { ...names, kind: 'number', unit: '£', minimum: 0, maximum: null };

async function renderQuestion(question, { isActive = true, savedCaptures = [] } = {}) {
  const captures = new CaptureLog(() => 0, undefined, savedCaptures);
  const runtime = { slides: [], personalValues: {}, captures, showSlide: jest.fn() };
  render(
    <AppProviders services={createRepScenario().device.startProcess()}>
      <SlideRuntimeContext value={runtime}>
        <QuestionSlide question={question} index={0} isActive={isActive} />
      </SlideRuntimeContext>
    </AppProviders>,
  );
  await screen.findByText(names.prompt);
  return captures;
}

const enterText = (text) => fireEvent.changeText(screen.getByLabelText(names.prompt), text);
const pressOption = (name) => fireEvent.press(screen.getByRole('radio', { name }));

test('captures the chosen option', async () => {
  const captures = await renderQuestion(choice);

  pressOption('High');

  expect(captures.listCaptures()).toMatchObject([{ key: 'Spend', value: 'High' }]);
});

test('pressing the chosen rating again clears it', async () => {
  const savedCaptures = [{ key: 'Spend (out of 5)', value: '4', at: 0 }];
  const captures = await renderQuestion({ ...names, kind: 'rating' }, { savedCaptures });

  pressOption('4 out of 5');

  expect(captures.listCaptures()).toEqual([]);
});

test('a preloaded slide captures nothing', async () => {
  const captures = await renderQuestion(choice, { isActive: false });

  pressOption('High');

  expect(captures.listCaptures()).toEqual([]);
});

test('captures a normalised number', async () => {
  const captures = await renderQuestion(number);

  enterText(' 5,000 ');

  expect(captures.getValue('Spend (£)')).toBe('5000');
});

test('an invalid edit shows a message and clears the previous answer', async () => {
  const captures = await renderQuestion(number);
  enterText('50');

  enterText('50k');

  expect(await screen.findByText(/^Enter a number, like/)).toBeOnTheScreen();
  expect(captures.listCaptures()).toEqual([]);
});

test('shows an earlier answer', async () => {
  const savedCaptures = [{ key: 'Spend', value: 'Too much', at: 0 }];
  await renderQuestion({ ...names, kind: 'text' }, { savedCaptures });

  expect(screen.getByDisplayValue('Too much')).toBeOnTheScreen();
});
