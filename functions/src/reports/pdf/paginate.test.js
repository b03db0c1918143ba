import { expect, test } from '@jest/globals';
import { paginate } from './paginate.js';

function createBlock(name, height, options) {
  return { height, elements: [{ name, x: 0, y: 0 }], ...options };
}

function getLayout(blocks) {
  return paginate(blocks, 100).map((elements) => elements.map(({ name, y }) => `${name}@${y}`));
}

test('moves a block that does not fit to the next page', () => {
  const blocks = [createBlock('first', 60), createBlock('second', 40), createBlock('third', 1)];

  expect(getLayout(blocks)).toEqual([['first@0', 'second@60'], ['third@0']]);
});

test('moves a heading to the page of its first item', () => {
  const heading = createBlock('heading', 10, { keepWithNext: true });

  expect(getLayout([createBlock('text', 80), heading, createBlock('item', 20)])).toEqual([
    ['text@0'],
    ['heading@0', 'item@10'],
  ]);
});

test('omits the space before a block at the top of a page', () => {
  const blocks = [createBlock('first', 60), createBlock('second', 30, { spaceBefore: 20 })];

  expect(getLayout(blocks)).toEqual([['first@0'], ['second@0']]);
});

test('adds the continuation heading only where a page starts', () => {
  const options = { continuationHeading: createBlock('continued', 10) };

  expect(
    getLayout([createBlock('first', 60, options), createBlock('second', 60, options)]),
  ).toEqual([['first@0'], ['continued@0', 'second@10']]);
});
