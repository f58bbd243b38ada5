import { screen } from '@testing-library/react-native';
import { Modal, ScrollView, View } from 'react-native';

const POINTS_PER_CHARACTER = 10;

function countCharacters(elements): number {
  return elements
    .filter(element => element.type !== Modal)
    .map(element =>
      typeof element === 'string' ? element.length : countCharacters(element.children),
    )
    .reduce((sum, count) => sum + count, 0);
}

/** Undefined when `element` is not inside a scroll view. */
function countPrecedingCharacters(element): number | undefined {
  const { parent } = element;
  if (element.type === ScrollView) return 0;
  const parentCount = parent ? countPrecedingCharacters(parent) : undefined;
  if (parentCount === undefined) return undefined;
  const precedingSiblings = parent.children.slice(0, parent.children.indexOf(element));
  return parentCount + countCharacters(precedingSiblings);
}

/** A layout in which a view's offset is proportional to the length of the text above it. */
export function simulateScrollLayout() {
  let scrollOffset = 0;

  function getViewportOffset(element) {
    const characterCount = countPrecedingCharacters(element);
    return characterCount === undefined ? 0 : characterCount * POINTS_PER_CHARACTER - scrollOffset;
  }

  View.prototype.getBoundingClientRect = function () {
    const element = screen.UNSAFE_root.find(({ instance }) => instance === this);
    return { top: getViewportOffset(element), height: 0 };
  };
  jest.mocked(ScrollView.prototype.scrollTo).mockImplementation(({ y }) => (scrollOffset = y));

  return {
    getViewportOffset,
    scrollToElement: element => (scrollOffset += getViewportOffset(element)),
  };
}
