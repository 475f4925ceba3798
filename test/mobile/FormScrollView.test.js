import { FormScrollView } from '@embossa/mobile/components/common/FormScrollView.js';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput } from 'react-native';

const FIELD_HEIGHT = 80;

test.each([
  {
    position: 'below the visible part is scrolled to',
    fieldTop: 500,
    expectedCalls: [[{ y: 328 }]],
  },
  { position: 'that is visible stays where it is', fieldTop: 100, expectedCalls: [] },
])('when the keyboard opens, a focused field $position', ({ fieldTop, expectedCalls }) => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (ancestor, onSuccess) => onSuccess(0, fieldTop, 300, FIELD_HEIGHT),
  });
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
  render(<FormScrollView testID="form" />);

  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height: 300 } } });

  expect(scrollTo.mock.calls).toEqual(expectedCalls);
});
