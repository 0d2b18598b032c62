import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, TextInput } from 'react-native';
import { TextBox } from '../form/TextBox';
import { FormScrollView } from './FormScrollView';

test('only iOS scrolls to the focused input that the keyboard would cover', () => {
  TextInput.State = {
    currentlyFocusedInput: () => ({
      measureLayout: (_content, report) => report(0, 500, 390, 100),
    }),
  };
  render(
    <FormScrollView testID="form">
      <TextBox label="Reason" />
    </FormScrollView>,
  );
  const { scrollTo } = screen.UNSAFE_getByType(ScrollView).instance;
  const resizeTo = height =>
    fireEvent(screen.getByTestId('form'), 'layout', {
      nativeEvent: { layout: { height } },
    });

  resizeTo(300);
  fireEvent(screen.getByLabelText('Reason'), 'focus');
  resizeTo(700);
  expect(scrollTo).not.toHaveBeenCalled();
  resizeTo(300);
  expect(scrollTo.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[{ y: 364 }]] : [],
  );
});
