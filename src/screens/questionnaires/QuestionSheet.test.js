import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { renderScreen } from '../../../tests/support/renderScreen.js';
import { pressButton } from '../../../tests/support/screenSteps.js';
import { QuestionSheet } from './QuestionSheet.js';

test.each([
  ['blank', ['', 'Dog'], 'Option 1'],
  ['repeated', ['Cat', 'Cat'], 'Option 2'],
])('focuses a %s option when too few remain', async (_, options, expectedLabel) => {
  const focus = jest.spyOn(TextInput.prototype, 'focus').mockClear();
  const question = { text: 'Any pets?', type: 'choice', options };
  await renderScreen(() => <QuestionSheet question={question} />);

  await pressButton('Done');

  expect(screen.getByText('Add at least 2 different options')).toBeOnTheScreen();
  await waitFor(() => expect(focus.mock.contexts[0].props['aria-label']).toBe(expectedLabel));
});
