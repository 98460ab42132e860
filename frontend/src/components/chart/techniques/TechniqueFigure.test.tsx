import { articles } from '@fragrant-path/knowledge/library/articles';
import { render, screen } from '@testing-library/react-native';
import { drawingFactories } from './drawings';
import { createClockwiseArrow } from './geometry';
import { TechniqueFigure } from './TechniqueFigure';

const figureIds = articles.getAll().flatMap(({ figureId }) => figureId ?? []);

test('the drawings are exactly those that the articles reference', () => {
  expect(new Set(Object.keys(drawingFactories))).toEqual(new Set(figureIds));
});

test.each(figureIds)('%s renders as an image with a text alternative', (figureId) => {
  render(<TechniqueFigure figureId={figureId} />);
  expect(screen.getByRole('img', { name: /\w.*\.$/ })).toBeOnTheScreen();
});

test('a clockwise arrow descends on the right of its centre', () => {
  const heights = createClockwiseArrow([0, 0], 10)
    .filter(([x]) => x > 1)
    .map(([, y]) => y);
  expect(heights[0]).toBeLessThan(heights[heights.length - 1]);
});
