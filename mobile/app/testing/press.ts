import { fireEvent, screen } from '@testing-library/react-native';

export const press = (name: RegExp | string, role = 'button') =>
  fireEvent.press(screen.getByRole(role, { name }));

/** A dialog has the same label as its one field, so this takes the innermost match. */
export const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1)!, text);
