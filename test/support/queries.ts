import { screen, within } from '@testing-library/react-native';
import { StyleSheet, TextInput } from 'react-native';

const CARD_ID_PATTERN = /^sheet-card-/;

/** The ids of the sheets listed on screen, from top to bottom. */
export function listSheetIds() {
  return screen
    .queryAllByTestId(CARD_ID_PATTERN)
    .map(card => card.props.testID.replace(CARD_ID_PATTERN, ''));
}

export function getSheetCard(sheetId: string) {
  return within(screen.getByTestId(`sheet-card-${sheetId}`));
}

export function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

export function getTextContent(element): string {
  return typeof element === 'string' ? element : element.children.map(getTextContent).join('');
}

/** The `direction` style of `element`, or the one that it inherits. */
export function getLayoutDirection(element) {
  const isHostElement = typeof element.type === 'string';
  const style = isHostElement ? StyleSheet.flatten(element.props.style) : undefined;
  return style?.direction ?? getLayoutDirection(element.parent);
}

/** The label of the last text field that the app focused. */
export function getFocusedFieldLabel() {
  return jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1)?.props['aria-label'];
}

/** A toast is not an accessibility element of its own, so role queries do not find it. */
export function getToastMessage() {
  const [toast] = screen.UNSAFE_queryAllByProps({ role: 'alert' });
  return toast && getTextContent(within(toast).getAllByText(/./)[0]);
}
